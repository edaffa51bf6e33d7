import { wordsOf } from '../spreadsheets/cells.js';

// What a heading can mean. Of two names for one thing, the earlier wins.
const OF_THE_ORDER = {
  reference: `reference ref ordernumber orderno ordernr orderref orderreference
    orderid dono donumber referencenumber referenceno refno jobnumber jobno jobid
    jobref order ordername externalid invoicenumber invoiceno invoice`,
  remarks: `remarks remark notes note customernote customernotes notefromcustomer
    instructions taskdetails comments comment ordernote deliverynotes deliverynote
    deliveryinstructions specialinstructions drivernotes messagefrombuyer`,
  agent: `agent driver assignto assignedto drivername agentname assigneddriver
    assignedtodriver driveremail driverlogin agentlogin loginid`,
  date: 'deliverydate deliveryday duedate scheduleddate dropoffdate jobdate date day',
  window: `timewindow window deliverywindow deliveryslot timeslot slot deliverytime
    dropofftime time when`,
  windowStart: `windowstart timewindowfrom timewindowstart windowfrom completeafter
    earliesttime earliest timefrom fromtime starttime deliverafter start`,
  windowEnd: `windowend timewindowto timewindowend windowto completebefore
    latesttime latest timeto totime endtime deliverby deliverbefore deadline end until`,
  from: 'from',
  to: 'to',
  timeZone: 'timezone',
  stop: 'stop stopnumber stopno stoporder sequence seq dropnumber dropno',
  status:
    'status orderstatus fulfillmentstatus fulfilmentstatus deliverystatus',
  paymentStatus: 'financialstatus paymentstatus',
  cancelledAt: 'cancelledat canceledat',
};

// These follow or precede a party, as in Shipping City and Phone (Billing).
const OF_A_PARTY = {
  name: 'name fullname locationname',
  firstName: 'firstname forename givenname',
  lastName: 'lastname surname familyname',
  company:
    'company companyname business businessname organisation organization',
  phone: `phone phonenumber phoneno mobile mobilenumber mobileno mobilephone
    telephone telephonenumber tel telno cell cellphone`,
  unit: 'unit flat apartment apt suite',
  house: 'housenumber houseno streetnumber streetno',
  street: `address1 addressline1 streetaddress1 street1 addr1 line1 address12 address
    fulladdress streetaddress addr street streetname`,
  secondLine: 'address2 addressline2 streetaddress2 street2 addr2 line2',
  thirdLine: 'address3 addressline3 street3 line3',
  suburb: 'suburb locality',
  city: 'city town citytown towncity',
  region: 'state province stateprovince statecode county region',
  postcode: `postcode postalcode zip zipcode zippostalcode zippostcode postcodezip
    plz codepostal codigopostal`,
  country: 'country countrycode',
  lat: 'latitude lat',
  lng: 'longitude lng lon long',
  pin: `pin coordinates coords gps gpscoordinates latlng latlon latlong
    latitudelongitude maplink mapslink mapurl map googlemaps googlemapslink`,
  reversedPin: 'lnglat lonlat longlat longitudelatitude',
  location: 'location',
};

const PARTIES = {
  pickup:
    /\b(?:pick ?up|collect(?:ion| from)|sender|origin|ship from|^from(?= ))\b/,
  billing: /\b(?:billing|bill to|buyer|invoice)\b/,
  delivery:
    /\b(?:(?:ship|deliver)(?: to)?|shipping|delivery|drop ?off|destination|recipients?|consignee|receiver|^to(?= ))\b/,
  plain: /\b(?:customers?|client|contact)\b/,
};

// What a party's word means by itself. Shipping and Delivery are prices.
const ALONE = {
  name: 'recipient consignee receiver deliverto shipto customer client contact sender buyer',
  street: 'pickup dropoff destination origin',
  phone: 'contactnumber contactno',
};

const indexOf = kinds =>
  new Map(
    Object.entries(kinds).flatMap(([kind, names]) =>
      names.split(/\s+/).map((name, rank) => [name, { kind, rank }]),
    ),
  );
const [ofTheOrder, ofAParty, alone] = [OF_THE_ORDER, OF_A_PARTY, ALONE].map(
  indexOf,
);
const LAST_RANK = 100;

const HINT = /\([^()]*\)|\[[^[\]]*\]|\b(?:required|optional|e\.g\.).*/gis;

const spaced = text =>
  wordsOf(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).join(' ');
const unspaced = text => text.replaceAll(' ', '');

// Gives { kind, rank, party }, with no kind for a heading that is not known.
export const readHeading = heading => {
  const whole = spaced(heading);
  const name = spaced(heading.replace(HINT, ' '));
  const partyIn = text =>
    Object.keys(PARTIES).find(party => PARTIES[party].test(text));
  const rest = Object.values(PARTIES).reduce(
    (text, party) => text.replace(party, ''),
    name,
  );
  const byItself = alone.get(unspaced(name));
  const meaning =
    ofTheOrder.get(unspaced(name)) ??
    ofAParty.get(unspaced(rest)) ??
    (byItself && { ...byItself, rank: LAST_RANK + byItself.rank });
  const isReversed =
    meaning?.kind === 'pin' && /\bl(?:on|ng).* lat/.test(whole);
  return {
    ...meaning,
    ...(isReversed && { kind: 'reversedPin' }),
    party: partyIn(name) ?? partyIn(whole) ?? 'plain',
  };
};
