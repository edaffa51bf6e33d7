import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';

export const canOpen = url => Linking.canOpenURL(url);
export const open = url => Linking.openURL(url);
export const openSettings = () => Linking.openSettings();
export const copyText = async text => Clipboard.setString(text);
