/** How far a header's text grows. Any more, and one long word no longer fits beside the buttons. */
export const HEADER_TEXT_SCALE = 1.15;
