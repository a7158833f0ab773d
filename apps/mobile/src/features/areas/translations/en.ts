export const en = {
  title: 'Areas',
  newArea: 'New area',
  editArea: 'Edit area',
  saved: 'Area saved',
  radiusSummary: 'Radius {{radius}}',
  inactive: 'Deactivated',
  empty: {
    title: 'No areas yet',
    message: 'An area is a circle around a building in which students can check in.',
  },
  name: 'Name',
  radius: 'Radius',
  radiusHint: 'From 20 to 2,000 m. Indoors, positions are often 30\u00A0m off.',
  centre: 'Centre',
  active: 'Active',
  activeHint: 'A deactivated area takes no new sessions. Those already scheduled stay.',
};
