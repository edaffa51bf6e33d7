import { useWatch } from 'react-hook-form';
import { suggestLoginId } from '../../../../contract/loginId.js';
import { locale } from '../../Device/locale';
import { useSessionState } from '../../Hooks/useAccount.js';
import { Button } from '../../Widgets/Button.js';

// Offers a number that was typed the local way, with its country code.
export const LoginIdOffer = ({ control, onAccept }) => {
  const { lastCountry: country } = useSessionState();
  const typed = useWatch({ control, name: 'loginId' });
  const suggestion = suggestLoginId(typed, { country, locale: locale() });
  return (
    suggestion && (
      <Button
        compact
        kind="secondary"
        title={`Use ${suggestion}`}
        onPress={() => onAccept(suggestion)}
      />
    )
  );
};
