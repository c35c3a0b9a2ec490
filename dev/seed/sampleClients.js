// The sample homeowners, as the fields of their opportunities.

function buildClient(firstName, houseNumber, projectType, notes = '') {
  return {
    clientName: `${firstName} Sample`,
    clientEmail: `${firstName.toLowerCase()}@example.com`,
    clientPhone: `(503) 555-01${houseNumber}`,
    address: `${houseNumber} Example Lane, Portland, OR`,
    projectTypes: [projectType],
    notes,
  };
}

export const CLIENTS = {
  avery: buildClient('Avery', 11, 'kitchen', 'Site visit on Thursday. The layout can stay.'),
  blake: buildClient('Blake', 14, 'adu', 'Wants a rental unit over the garage.'),
  cameron: buildClient('Cameron', 17, 'doors'),
  casey: buildClient('Casey', 20, 'basement', 'Dry basement, about 700 SF. Call after 5.'),
  drew: buildClient('Drew', 23, 'windows', 'Is comparing three quotes.'),
  ellis: buildClient('Ellis', 26, 'deck'),
  finley: buildClient('Finley', 29, 'flooring'),
  harper: buildClient('Harper', 32, 'bathroom', 'Asked for a second niche after signing.'),
  jamie: buildClient('Jamie', 35, 'exterior'),
  jordan: buildClient('Jordan', 38, 'kitchen', 'Keeps the appliances. Two dogs: close the gate.'),
  kendall: buildClient('Kendall', 41, 'garage', 'Met at the home show.'),
  logan: buildClient('Logan', 44, 'doors', 'One sticking patio door.'),
  morgan: buildClient('Morgan', 47, 'addition', 'Needs a range before talking to the bank.'),
  parker: buildClient('Parker', 50, 'flooring'),
  quinn: buildClient('Quinn', 53, 'deck', 'Travels often. Texts are best.'),
  reese: buildClient('Reese', 56, 'painting'),
  riley: buildClient('Riley', 59, 'bathroom', 'Original 1970s hall bath. Ready to start.'),
  robin: buildClient('Robin', 62, 'kitchen', 'Just bought the house. Budget near $50,000.'),
  skyler: buildClient('Skyler', 65, 'roofing', 'Leak over the porch.'),
  taylor: buildClient('Taylor', 68, 'painting', 'Main floor only.'),
};
