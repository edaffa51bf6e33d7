import { StyleSheet } from 'react-native';
import { EmptyState } from '../../Widgets/EmptyState.js';
import { HeaderGround } from '../../Widgets/Header.js';
import { Page, PageBody } from '../../Widgets/Page.js';

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });

// A whole screen for the times when the navigator cannot be shown.
export const StandaloneMessage = props => (
  <Page>
    <HeaderGround />
    <PageBody style={styles.centred}>
      <EmptyState {...props} />
    </PageBody>
  </Page>
);
