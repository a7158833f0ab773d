/** Shared by the tiled map and the drawing that replaces it. */
export const ROUTE_STYLE = {
  lineWidth: 5,
  outlineWidth: 9,
  markerRadius: 7,
  markerBorderWidth: 3,
  padding: 32,
};

/** A route is simplified to this size before it is drawn. */
export const MAX_DRAWN_POINT_COUNT = 1500;
