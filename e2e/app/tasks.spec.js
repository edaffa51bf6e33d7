import {
  button,
  cardOf,
  expect,
  field,
  goBack,
  openApp,
  openTask,
  prepareDelivery,
  refusal,
  signIn,
  signOut,
  SMALL_PHONE,
  tab,
  test,
  text,
} from './testing/phone.js';

test('a card and its detail show every field, with windows in the phone’s zone', async ({
  page,
  agent,
  assign,
}) => {
  const task = await assign({
    reference: 'JOB-1',
    recipientName: '<b>Ben</b> Okafor',
    recipientPhone: '+44 7700 900123',
    address: 'Flat 4\n12 High Street',
    lat: 53.7997,
    lng: -1.5492,
    senderName: 'Northside Pharmacy',
    senderPhone: '+44 113 496 0000',
    senderAddress: '3 Kirkgate',
    remarks: 'Keep upright',
    windowStart: '2031-07-01T13:00:00Z',
    windowEnd: '2031-07-01T15:30:00Z',
  });
  await page.clock.install({ time: new Date('2031-06-30T22:55:00Z') });
  await openApp(page, agent);
  await expect(cardOf(page, task)).toHaveAccessibleName(
    'JOB-1 Assigned <b>Ben</b> Okafor Flat 4, 12 High Street Tomorrow, 14:00 – 16:30 New',
  );
  await page.clock.fastForward('06:00');
  await expect(cardOf(page, task)).toHaveAccessibleName(
    /Street 14:00 – 16:30 New$/,
  );

  await cardOf(page, task).click();
  const {
    recipientName,
    recipientPhone,
    senderName,
    senderPhone,
    senderAddress,
    remarks,
  } = task;
  for (const shown of [
    recipientName,
    recipientPhone,
    senderName,
    senderPhone,
    senderAddress,
    remarks,
    'Flat 4 12 High Street',
    '53.7997, -1.5492',
    '14:00 – 16:30',
    'Assigned',
  ]) {
    await expect(text(page, shown)).toBeVisible();
  }
  await expect(page.getByRole('listitem')).toHaveText([
    /^Task assigned/,
    /^Task created/,
  ]);
  await expect(button(page, 'Call recipient')).toBeVisible();
  await expect(button(page, 'Call sender')).toBeVisible();
  await expect(button(page, 'Add photo')).toHaveCount(0);
});

test('a first list that fails is never shown as empty, and can be tried again', async ({
  page,
  agent,
  assign,
}) => {
  const task = await assign();
  await page.clock.install();
  await page.route(/status=active/, refusal(500, 'internal', 'Failed'));
  await openApp(page, agent);
  await page.clock.fastForward(10_000);
  await expect(text(page, 'Your tasks have not loaded yet')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(text(page, /^The server has a problem/).last()).toBeVisible();

  await page.unroute(/status=active/);
  await page.clock.fastForward('01:00');
  await expect(cardOf(page, task)).toBeVisible();
});

test('an edit made while the app was closed is marked until it has been seen', async ({
  page,
  agent,
  assign,
  edit,
}) => {
  const task = await assign({ remarks: 'Ring twice' });
  await openApp(page, agent);
  await expect(cardOf(page, task)).toBeVisible();
  await page.goto('about:blank');
  await edit(task, { remarks: null, recipientPhone: '+44 7700 900123' });

  await page.goto('/app/');
  await expect(cardOf(page, task)).toContainText('Task updated');
  await cardOf(page, task).click();
  await expect(page.getByTestId(/^updated-/)).toHaveText([
    /No remarks/,
    /\+44 7700 900123/,
  ]);
  await goBack(page);
  await expect(cardOf(page, task)).not.toContainText('Task updated');
  await cardOf(page, task).click();
  await expect(button(page, 'Start')).toBeVisible();
  await expect(page.getByTestId(/^updated-/)).toHaveCount(0);
});

test('no edit stays out of sight, in the detail or on the way to Confirm', async ({
  page,
  openNewTask,
  readSynced,
  edit,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  const task = await openNewTask({ remarks: 'A long story.\n'.repeat(40) });
  await text(page, 'Task created').scrollIntoViewIfNeeded();
  await edit(task, { senderPhone: '+44 113 496 0000' });
  await expect(text(page, 'Changed: Sender phone')).toBeInViewport();
  await edit(task, { remarks: 'Use the side door' });
  await expect(text(page, 'Use the side door')).toBeInViewport({ ratio: 1 });

  await prepareDelivery(page);
  await expect(button(page, 'Confirm')).toBeVisible();
  await expect(text(page, /^Changed: /)).toHaveCount(0);
  await edit(task, { address: '14 Low Road', remarks: 'Hand over in person' });
  await expect(text(page, 'Changed: Address, Remarks')).toBeInViewport();
  await button(page, 'Confirm').click();
  expect(await readSynced(task)).toMatchObject({
    status: 'completed',
    staleLocation: true,
  });
});

test('a destination changed after setting off is brought into view, with Navigate again', async ({
  page,
  startNewTask,
  edit,
  caughtLinks,
}) => {
  const task = await startNewTask({ remarks: 'A long story.\n'.repeat(40) });
  await text(page, 'Task started').scrollIntoViewIfNeeded();

  await edit(task, { address: '14 Low Road' });
  await expect(text(page, 'Destination changed')).toBeInViewport();
  await goBack(page);
  await expect(cardOf(page, task)).toContainText('Destination changed');
  await button(page, 'Navigate again').click();
  await button(page, 'Waze').click();
  await expect
    .poll(() => caughtLinks)
    .toEqual([expect.stringContaining('14%20Low%20Road')]);
  await expect(cardOf(page, task)).not.toContainText('Destination changed');
});

test('an open task that is reassigned says so, and leaves the list', async ({
  page,
  openNewTask,
  company,
}) => {
  const task = await openNewTask();
  await company.assign(task, null);
  await expect(text(page, 'This task is no longer yours')).toBeVisible();
  await expect(text(page, task.address)).toHaveCount(0);
  await button(page, 'Back to tasks').click();
  await expect(text(page, /^No tasks assigned/)).toBeVisible();
});

test('a note holds 500 characters, and says how far over it is', async ({
  page,
  openNewTask,
  readSynced,
}) => {
  const longest = '📦'.repeat(500);
  const task = await openNewTask();
  await prepareDelivery(page);
  await field(page, 'Note').fill(`${longest}!`);
  await button(page, 'Confirm').click();
  await expect(field(page, 'Note')).toHaveAccessibleDescription(
    'Use 500 characters or fewer',
  );
  await expect(text(page, '501 of 500')).toBeVisible();

  await field(page, 'Note').fill(longest);
  await button(page, 'Confirm').click();
  expect((await readSynced(task)).completionNote).toBe(longest);

  await tab(page, 'History').click();
  await cardOf(page, task).click();
  await expect(button(page, 'Photo 1, Sent')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^(Start|Add photo|Complete|Remove)/ }),
  ).toHaveCount(0);
});

test('a typed note outlasts going back, a restart and the end of the session', async ({
  page,
  agent,
  assign,
}) => {
  const task = await assign();
  const expectNoteKept = async () => {
    await button(page, 'Complete').click();
    await expect(field(page, 'Note')).toHaveValue('Left with number 14');
    await goBack(page);
  };
  await openTask(page, agent, task);
  await prepareDelivery(page);
  await field(page, 'Note').pressSequentially('Left with number 14');
  await goBack(page);
  await expectNoteKept();

  await page.reload();
  await signOut(page);
  await signIn(page, agent);
  await cardOf(page, task).click();
  await expectNoteKept();
});

test('a live event redraws only its own card', async ({
  page,
  agent,
  assign,
  edit,
}) => {
  const tasks = [await assign(), await assign(), await assign()];
  // React reports each commit to its developer tools, here with the text of
  // the buttons that were given new props.
  await page.addInitScript(() => {
    const propsSeen = new WeakSet();
    window.redrawn = [];
    const visit = fiber => {
      for (; fiber; fiber = fiber.sibling) {
        const props = fiber.memoizedProps;
        if (fiber.type === 'button' && !propsSeen.has(props)) {
          propsSeen.add(props);
          window.redrawn.push(fiber.stateNode.textContent);
        }
        visit(fiber.child);
      }
    };
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_, root) => visit(root.current),
    };
  });
  // The first check-in completes the agent's profile, which redraws the header.
  const checkedIn = page.waitForResponse('**/agent/check-in', { timeout: 0 });
  await openApp(page, agent);
  await checkedIn;
  // A card that slides under the pointer would be redrawn for its hover.
  await page.mouse.move(0, 0);
  await edit(tasks[0], { recipientName: 'Settled' });
  await expect(cardOf(page, tasks[0])).toContainText('Settled');
  await page.evaluate(() => (window.redrawn = []));

  await edit(tasks[1], { recipientName: 'Priya Nair' });
  await expect(cardOf(page, tasks[1])).toContainText('Priya Nair');
  expect(await page.evaluate(() => window.redrawn)).toEqual([
    expect.stringContaining('Priya Nair'),
  ]);
});
