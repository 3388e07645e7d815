/** "Lisbon" for "Lisbon, Portugal". A label that is only coordinates stays whole. */
export const shortName = ({ label }) => (/^-?\d+\.\d/.test(label) ? label : label.split(',')[0]);
