import icons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import bold from '../../assets/fonts/Inter-Bold.ttf';
import regular from '../../assets/fonts/Inter-Regular.ttf';
import semiBold from '../../assets/fonts/Inter-SemiBold.ttf';

// Loaded now, since there may be no signal when a screen first uses a weight.
const declare = (family, file, display) => {
  const face = new FontFace(family, `url(${file})`, { display });
  document.fonts.add(face);
  face.load().catch(console.warn);
};

const textFont = (family, file) => {
  declare(family, file, 'swap');
  return `${family}, system-ui, sans-serif`;
};

declare('Ionicons', icons, 'block');

export const fonts = {
  regular: textFont('Inter-Regular', regular),
  semiBold: textFont('Inter-SemiBold', semiBold),
  bold: textFont('Inter-Bold', bold),
};
