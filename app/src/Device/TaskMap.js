import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import settings from '../../build-settings.json';

// A few streets around the pin.
const SPAN_DEGREES = 0.005;

// Android's map crashes in a build that has no Google key.
export const canShowMap =
  Platform.OS === 'ios' || Boolean(settings.androidMapsKey);

const TaskMap = ({ lat, lng, style }) => {
  const pin = { latitude: lat, longitude: lng };
  return (
    <View style={style} pointerEvents="none">
      <MapView
        style={StyleSheet.absoluteFill}
        region={{
          ...pin,
          latitudeDelta: SPAN_DEGREES,
          longitudeDelta: SPAN_DEGREES,
        }}
        liteMode
        toolbarEnabled={false}
      >
        <Marker coordinate={pin} />
      </MapView>
    </View>
  );
};

export default TaskMap;
