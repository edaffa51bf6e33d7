// The demo's people and work. The people are made up, the phone numbers are in
// the range that the UK keeps for fiction, and the pins are near each address.
export const COMPANY = 'Riverside Couriers';
export const ADMIN_EMAIL = 'dispatch@example.com';

const BAKERY = {
  senderName: 'Borough Bakehouse',
  senderPhone: '+44 20 7946 0101',
  senderAddress: '8 Southwark Street, London SE1 1TL',
};
const PHARMACY = {
  senderName: 'Lambeth Pharmacy',
  senderPhone: '+44 20 7946 0102',
  senderAddress: '31 Lower Marsh, London SE1 7RG',
};
const PRINTER = {
  senderName: 'Clerkenwell Print Works',
  senderPhone: '+44 20 7946 0103',
};

// `hours` is the window, counted from the start of this hour. `stage` is how
// far the agent has got.
export const AGENTS = [
  {
    name: 'Ana Silva',
    loginId: 'ana@example.com',
    isOnline: true,
    tasks: [
      {
        ...BAKERY,
        recipientName: 'Corner Café',
        address: '42 Bermondsey Street, London SE1 3UD',
        lat: 51.5024,
        lng: -0.0827,
        hours: [-1, 1],
        stage: 'completed',
        note: 'Handed over at the counter',
      },
      {
        ...PHARMACY,
        recipientName: 'Margaret Hughes',
        address: 'Flat 4, 27 Roupell Street, London SE1 8TB',
        lat: 51.5041,
        lng: -0.1081,
        hours: [0, 2],
        stage: 'started',
        remarks: 'Ring twice and give her time to reach the door.',
      },
      {
        ...PRINTER,
        recipientName: 'Okafor & Webb',
        address: '18 Bedford Row, London WC1R 4EH',
        lat: 51.5203,
        lng: -0.1159,
        hours: [2, 4],
        remarks: 'Three boxes. Reception is on the first floor.',
      },
      {
        ...BAKERY,
        recipientName: 'Priya Nair',
        address: '9 Trinity Church Square, London SE1 4HU',
        hours: [24, 26],
        remarks: 'Birthday cake. Keep it level.',
      },
    ],
  },
  {
    name: 'Tomasz Nowak',
    loginId: '+447700900123',
    isOnline: true,
    tasks: [
      {
        ...PHARMACY,
        recipientName: 'Kennington Surgery',
        address: '120 Kennington Road, London SE11 6RE',
        lat: 51.4946,
        lng: -0.1108,
        hours: [1, 3],
        remarks: 'Cool box. Bring the empty one back.',
      },
    ],
  },
  { name: 'Yusuf Demir', loginId: 'yusuf@example.com', tasks: [] },
];

export const UNASSIGNED = [
  {
    ...PRINTER,
    recipientName: 'Hoxton Gallery',
    address: '14 Hoxton Square, London N1 6NT',
    lat: 51.5279,
    lng: -0.0815,
    hours: [3, 6],
  },
];
