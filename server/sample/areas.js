const area = (name, lat, lng, weight, county = 'Dublin') => ({
  name,
  label: `${name}, ${county}`,
  lat,
  lng,
  weight,
});

// The last four lie more than 25 km from the centre: friends there are in a circle but not local.
export const areas = [
  area('Rathmines', 53.322, -6.265, 5),
  area('Ranelagh', 53.325, -6.252, 3),
  area('Stoneybatter', 53.352, -6.285, 4),
  area('Phibsborough', 53.361, -6.273, 4),
  area('Drumcondra', 53.371, -6.253, 4),
  area('Clontarf', 53.368, -6.208, 4),
  area('Raheny', 53.384, -6.179, 3),
  area('Sandymount', 53.329, -6.226, 3),
  area('Inchicore', 53.338, -6.321, 3),
  area('Crumlin', 53.32, -6.311, 3),
  area('Terenure', 53.309, -6.285, 3),
  area('Dundrum', 53.289, -6.244, 3),
  area('Blackrock', 53.294, -6.186, 3),
  area('Dún Laoghaire', 53.283, -6.143, 3),
  area('Castleknock', 53.374, -6.361, 2),
  area('Tallaght', 53.287, -6.372, 2),
  area('Lucan', 53.355, -6.449, 2),
  area('Howth', 53.378, -6.075, 1),
  area('Malahide', 53.443, -6.163, 2),
  area('Swords', 53.459, -6.22, 2),
  area('Bray', 53.198, -6.117, 2, 'Wicklow'),
  area('Naas', 53.216, -6.667, 1, 'Kildare'),
  area('Balbriggan', 53.604, -6.191, 1),
  area('Drogheda', 53.718, -6.35, 1, 'Louth'),
  area('Navan', 53.652, -6.682, 1, 'Meath'),
];

export const areaNamed = (name) => areas.find((candidate) => candidate.name === name);
