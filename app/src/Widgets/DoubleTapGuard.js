import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { TARGET } from '../Theme/metrics.js';

const DOUBLE_TAP_MS = 450;
// How far from the first tap a thumb's second one can land.
const REACH = TARGET * 0.75;

const LastTap = createContext(null);
const RecordTap = createContext(null);

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    left: '50%',
    width: 2 * REACH,
    height: 2 * REACH,
  },
});

// Covers the spot that was just tapped, so that a second tap cannot press what
// appears there. A sheet has a window of its own, and so its own cover.
export const TapCover = () => {
  const tap = useContext(LastTap);
  if (!tap) {
    return null;
  }
  // From the centre, because a wide browser shows the app as a centred column.
  const marginLeft = tap.x - Dimensions.get('window').width / 2 - REACH;
  return (
    <View
      collapsable={false}
      style={[styles.cover, { marginLeft, top: tap.y - REACH }]}
    />
  );
};

export const DoubleTapGuard = ({ children }) => {
  const [tap, setTap] = useState(null);
  const record = useCallback(event => {
    // A screen reader's press has no position.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    setTap(y ? { x, y } : null);
  }, []);
  useEffect(() => {
    const timer = tap && setTimeout(() => setTap(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  return (
    <RecordTap value={record}>
      <LastTap value={tap}>
        {children}
        <TapCover />
      </LastTap>
    </RecordTap>
  );
};

// Every press handler in the app goes through this. It gives the same function
// at each render, so a button is not drawn again for a new `onPress`.
export const useGuardedPress = onPress => {
  const record = useContext(RecordTap);
  return useLatestCallback(event => {
    record(event);
    onPress?.();
  });
};
