export const en = {
  subtitle: 'They all work offline',
  descriptions: {
    resistor: 'Read the colour bands, or find them for a value',
    calculator: 'Everyday sums, with percentages and history',
    motorcycle: 'Care steps and what is due',
  },
};
