// The demo's firm. Its people are made up, its phone numbers are in the ranges
// that the UK keeps for fiction, and each pin is near its street.
export const COMPANY = {
  name: 'Riverside Couriers',
  phone: '020 7946 0100',
  country: 'GB',
};
export const DISPATCHERS = ['dispatch@example.com', 'office@example.com'];

export const AGENTS = [
  ['Ana Silva', 'ana@example.com'],
  ['Tomasz Nowak', 'tomasz@example.com'],
  ['Yusuf Demir', 'yusuf@example.com'],
  ['Grace Adeyemi', 'grace@example.com'],
  ['Liam Doyle', 'liam@example.com'],
  ['Mei Chen', 'mei@example.com'],
  ['Ravi Patel', 'ravi@example.com'],
  ['Sofia Rossi', 'sofia@example.com'],
  ['Kwame Mensah', 'kwame@example.com'],
  ['Elena Popescu', 'elena@example.com'],
  ['Omar Haddad', 'omar@example.com'],
  ['Hannah Clarke', 'hannah@example.com'],
].map(([name, loginId]) => ({ name, loginId }));

export const SENDERS = [
  {
    senderName: 'Borough Bakehouse',
    senderPhone: '020 7946 0101',
    senderAddress: '8 Southwark Street, London SE1 1TL',
  },
  {
    senderName: 'Lambeth Pharmacy',
    senderPhone: '020 7946 0102',
    senderAddress: '31 Lower Marsh, London SE1 7RG',
  },
  { senderName: 'Clerkenwell Print Works', senderPhone: '020 7946 0103' },
];

export const STREETS = [
  ['Bermondsey Street, London SE1 3UD', 51.5024, -0.0827],
  ['Roupell Street, London SE1 8TB', 51.5041, -0.1081],
  ['Trinity Church Square, London SE1 4HU', 51.4993, -0.0935],
  ['Kennington Road, London SE11 6RE', 51.4946, -0.1108],
  ['Camberwell Grove, London SE5 8JA', 51.4712, -0.0868],
  ['Bedford Row, London WC1R 4EH', 51.5203, -0.1159],
  ['Amwell Street, London EC1R 1XX', 51.5283, -0.1103],
  ['Hoxton Square, London N1 6NT', 51.5279, -0.0815],
  ['Columbia Road, London E2 7RG', 51.5294, -0.0695],
  ['Wapping High Street, London E1W 2NJ', 51.5033, -0.0585],
  ['Lupus Street, London SW1V 3EB', 51.4881, -0.1395],
  ['Marylebone Lane, London W1U 2NT', 51.5168, -0.1503],
];

export const REMARKS = [
  'Ring twice and allow time to reach the door.',
  'Three boxes. Reception is on the first floor.',
  'Birthday cake. Keep it level.',
  'Cool box. Bring the empty one back.',
  'Gate code 4471.',
  'Call when ten minutes away.',
];
export const NOTES = [
  'Handed to recipient',
  'Left with neighbour',
  'Left at reception',
];

export const PROBLEMS = [
  { reason: 'nobody_home', note: 'Rang twice and called.' },
  { reason: 'nobody_home' },
  { reason: 'no_access', note: 'The gate code does not work.' },
  { reason: 'wrong_address', note: 'They moved out last month.' },
  { reason: 'refused' },
];

export const PARCEL_AT_A_DOOR = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
  <path fill="#d9cfc0" d="M0 0h900v1200H0z"/><path fill="#8d8f94" d="M0 930h900v270H0z"/>
  <path fill="#fff" d="M190 70h520v860H190z"/><path fill="#1f4a5f" d="M225 105h450v825H225z"/>
  <path fill="#183b4c" d="M275 170h150v300H275zM475 170h150v300H475zM275 620h150v250H275zM475 620h150v250H475z"/>
  <path fill="#d8b24a" d="M370 525h160v40H370z"/>
  <path fill="#b9854a" d="M330 830h330v250H330z"/><path fill="#e0c291" d="M470 830h50v250h-50z"/>
  <path fill="#fff" d="M545 970h90v65h-90z"/></svg>`;
