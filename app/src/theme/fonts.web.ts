export const FONTS = {
  sans: 'Inter, "IBM Plex Sans Arabic", system-ui, sans-serif',
  serif: '"Noto Serif", "IBM Plex Sans Arabic", Georgia, serif',
  mono: 'ui-monospace, Menlo, Consolas, monospace',
};
