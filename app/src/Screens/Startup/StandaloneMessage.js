import { EmptyState } from '../../Widgets/EmptyState.js';
import { HeaderBackground } from '../../Widgets/Header.js';
import { Page, PageBody, PageFooter } from '../../Widgets/Page.js';

// A whole screen for the times when the navigator cannot be shown. Children
// are the way out, which stays in view however large the text is.
export const StandaloneMessage = ({ children, ...message }) => (
  <Page>
    <HeaderBackground />
    <PageBody>
      <EmptyState {...message} />
    </PageBody>
    {children && <PageFooter>{children}</PageFooter>}
  </Page>
);
