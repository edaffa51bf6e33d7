import { labelsOfFields } from '../../../../contract/taskStates.js';
import { Banner } from '../../Widgets/Banner.js';
import { UPDATED } from '../../Widgets/taskChips.js';

// Names edited fields that the agent may not have in view.
export const EditBanner = ({ fields, text }) =>
  fields.length > 0 && (
    <Banner
      tone={UPDATED.tone}
      icon={UPDATED.icon}
      title={`Changed: ${labelsOfFields(fields).join(', ')}`}
      text={text}
    />
  );
