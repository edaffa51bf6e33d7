import { HOME_SCREEN_STEPS } from '../../../../contract/signInLink.js';
import { shouldInstallFirst } from '../../Device/browser';
import { Banner } from '../../Widgets/Banner.js';

export const HomeScreenHint = () =>
  shouldInstallFirst && (
    <Banner
      icon="share-outline"
      title="Add Fleet Field to your home screen first"
      text={`${HOME_SCREEN_STEPS.iPhone} Open it from there and sign in.`}
    />
  );
