import { View } from 'react-native';
import { useRuntime } from '../../Hooks/runtime.js';
import { useAgent } from '../../Hooks/useAccount.js';
import { Button } from '../../Widgets/Button.js';
import { Card, Divider } from '../../Widgets/Card.js';
import { Fact, IconLine } from '../../Widgets/Facts.js';
import { Header } from '../../Widgets/Header.js';
import { IconDisc } from '../../Widgets/IconDisc.js';
import { Page, PageBody, PageFooter } from '../../Widgets/Page.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { Text } from '../../Widgets/Text.js';
import { NotificationsCard } from './NotificationsCard.js';
import { SignOutButton } from './SignOutButton.js';

export const ProfileScreen = ({ navigation }) => {
  const { name, loginId, companyName, sessionNumber } = useAgent();
  const { appVersion } = useRuntime().device;
  return (
    <Page>
      <Header title="Profile" />
      <PageBody>
        <Card>
          <Row>
            <IconDisc icon="person" size={56} />
            <View style={inRow.fill}>
              <Text variant="title">{name}</Text>
              <Text color="mutedText">{companyName}</Text>
            </View>
          </Row>
          <Divider />
          <Fact label="Login ID">{loginId}</Fact>
          <Fact label="App version">{appVersion}</Fact>
          {sessionNumber > 0 && (
            <Fact label="This phone">{`Sign-in ${sessionNumber}`}</Fact>
          )}
          <Button
            compact
            kind="secondary"
            title="Change password"
            icon="key-outline"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </Card>
        <NotificationsCard />
        <Card title="Your data">
          <IconLine icon="person-outline" variant="small">
            Your company keeps your name, login ID, Online times, task steps,
            notes and proof photos, and this phone’s model and identifier.
          </IconLine>
          <IconLine icon="location-outline" variant="small">
            The app does not track where you are, and photos are sent without
            their location.
          </IconLine>
          <IconLine icon="lock-closed-outline" variant="small">
            Data travels encrypted, and cannot be deleted from the app. If the
            app crashes, a report with no personal data may be sent.
          </IconLine>
        </Card>
      </PageBody>
      <PageFooter>
        <SignOutButton />
      </PageFooter>
    </Page>
  );
};
