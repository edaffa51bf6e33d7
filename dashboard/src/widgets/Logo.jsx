import logo from '../../../app/assets/logo.png';

export const Logo = ({ size }) => (
  <img src={logo} alt="" width={size} height={size} />
);
