const THIS_COMPUTER = /^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?])$/;
const PRIVATE_IP =
  /^((10\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$|\[(f[cd]|fe80))/;
const LOCAL_NAME = /^[^.:]+$|\.(local|lan|internal|home\.arpa)$/;

const REMEDY =
  'Give the server a public https address, and make cards from the dashboard at that address.';

// Why a phone cannot use the app at this address, or null if it should work.
export const addressWarning = ({ protocol, hostname }) => {
  const host = hostname.replace(/\.$/, '');
  if (THIS_COMPUTER.test(host)) {
    return `Phones cannot reach ${host}, which works only on this computer. ${REMEDY}`;
  }
  if (protocol !== 'https:') {
    return `Phones cannot run the app over plain http. ${REMEDY}`;
  }
  if (PRIVATE_IP.test(host) || LOCAL_NAME.test(host)) {
    return `Phones cannot reach ${host} once they leave this network. ${REMEDY}`;
  }
  return null;
};
