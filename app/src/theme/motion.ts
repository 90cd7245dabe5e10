export const SPRINGS = {
  pressIn: { mass: 0.3, stiffness: 600, damping: 20 },
  pressOut: { mass: 1, stiffness: 220, damping: 14 },
  lift: { mass: 0.55, stiffness: 460, damping: 20 },
  settle: { mass: 0.5, stiffness: 360, damping: 28 },
};
