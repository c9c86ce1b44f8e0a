/** The demo yard's main warehouse. */
export const YARD_POSITION = { lat: 43.1737, lng: 131.9421 };
export const TWO_KM_AWAY = { lat: 43.1917, lng: 131.9421 };
