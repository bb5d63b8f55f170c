export const SPACING = {
  gutter: 16,
  headerGutter: 20,
  cardGap: 12,
  cardPadding: 16,
};
export const RADII = {
  input: 8,
  button: 10,
  card: 14,
  header: 18,
  sheet: 20,
  pill: 999,
};
export const HEIGHTS = {touchTarget: 44, input: 44, button: 50};
export const OPACITIES = {pressed: 0.6, disabled: 0.45};
export const DURATIONS_MS = {enter: 240, exit: 160};
