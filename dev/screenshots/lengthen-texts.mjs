const LONG_TEXTS_BY_SEEDED_TEXT = {
  'Helen Ellison': 'Alexandrina-Josephine Featherstonehaugh',
  'Margaret Ellison': 'Wilhelmina-Margaretha Featherstonehaugh-Cholmondeley',
  'Moving from two sticks to one':
    'Moving from two sticks to one, and whether I may kneel in the garden, drive to my sister in Aberystwyth or go back to the swimming baths before the end of the month',
  Physiotherapist: 'Advanced musculoskeletal physiotherapy practitioner',
  'Priya Nair': 'Priyadarshini Venkatanarasimharajuvaripeta',
  'That is just right, Margaret. How is the swelling today?':
    'The leaflet is at https://hospital.example/orthopaedics/knee-replacement/swelling-and-ice.pdf',
};

const lengthenValue = (key, value) => (typeof value === 'string' && LONG_TEXTS_BY_SEEDED_TEXT[value]) || value;

/** Returns `documents` with very long names and text in place of those of Margaret's care team. */
export const lengthenTexts = (documents) => JSON.parse(JSON.stringify(documents), lengthenValue);
