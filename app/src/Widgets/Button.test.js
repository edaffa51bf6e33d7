import { launchApp, signIn, withServer } from '../../testing/app.js';

const server = withServer();

test.each([
  [1, 1],
  [1.3, 0],
])(
  'with text at %d times its size, a button has %d icons',
  async (scale, count) => {
    const company = await server.addCompany();
    const agent = await company.addAgent();
    await company.addTask({ agentId: agent.id });
    const app = await launchApp(server);
    jest
      .spyOn(require('react-native').PixelRatio, 'getFontScale')
      .mockReturnValue(scale);
    await signIn(app, agent);

    const button = await app.screen.findByRole('button', {
      name: 'Start and go',
    });
    // An icon is one character of its font.
    const icons = app
      .within(button)
      .queryAllByText(/^.$/u, { includeHiddenElements: true });
    expect(icons).toHaveLength(count);
  },
);
