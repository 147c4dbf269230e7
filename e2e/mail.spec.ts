import PostalMime from 'postal-mime';
import { DEMO_MAILBOX } from '../sandbox/stand-ins/mailbox';
import { madeUpMail } from '../sandbox/stand-ins/mailbox/made-up-mail';
import { plainMail } from '../server/testing/test-mail';
import { DAY } from '../server/utils/durations';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';
import { button, dialog, expectChosen, field, segment } from './support/screens';

const row = (page, name) => page.getByRole('link', { name });

test.beforeEach(async ({ demo }) => {
  demo.sandbox.mailbox.refill(await madeUpMail(DEMO_MAILBOX.username, new Date()));
});

async function signInToMailbox(page, password = DEMO_MAILBOX.password) {
  await field(page, 'E-mail address').fill(DEMO_MAILBOX.username);
  await page.getByLabel('Mailbox password').fill(password);
  await button(page, 'Sign in').click();
}

async function openMailbox({ device, page, customer }, options = {}) {
  await device.launch('/more/mail', { as: customer, ...options });
  await signInToMailbox(page);
  await expectChosen(segment(page, 'Inbox'));
}

async function write(page, to, subject) {
  await button(page, 'New message').click();
  await field(page, 'To').fill(to);
  await field(page, 'Subject').fill(subject);
  await field(page, 'Message').fill('See you there.');
}

async function check(page, shot, name) {
  await shot(name);
  await expectAccessible(page);
  await expectNothingCutOff(page);
}

async function sentWith(demo, subject) {
  const all = await Promise.all(demo.sandbox.mailbox.submitted.map(({ raw }) => PostalMime.parse(raw)));
  return all.filter((mail) => mail.subject === subject);
}

test('signs in, reads, replies to all and finds the reply in Sent', async ({
  device,
  page,
  customer,
  demo,
  shot,
}) => {
  await device.launch('/more/mail', { as: customer });
  await signInToMailbox(page, 'wrong');
  await expect(page.getByText('Wrong username or password')).toBeVisible();
  await check(page, shot, 'mail-sign-in');
  await signInToMailbox(page);
  await expect(row(page, /^Unread Noor Haddad/)).toBeVisible();
  await shot('mail-inbox');

  await row(page, 'Noor Haddad').click();
  await expect(row(page, 'https://maps.example/lake-path')).toBeVisible();
  await shot('mail-message');
  await button(page, 'Reply all').click();
  await expect(field(page, 'Cc')).toHaveValue('sam@example.org');
  await expect(field(page, 'Message')).toBeFocused();
  await page.keyboard.type('Lovely.');
  await check(page, shot, 'mail-reply');
  await button(page, 'Send').click();
  await expect(page.getByText('Message sent').first()).toBeVisible();
  const [reply] = await sentWith(demo, 'Re: Walk on Saturday?');
  expect(reply).toMatchObject({
    to: [{ address: 'noor@example.org' }],
    inReplyTo: expect.stringContaining('@'),
  });
  expect(reply.text).toMatch(/^Lovely\.\n\nOn .*Noor Haddad.* wrote:\n> Yes!/);

  await button(page, 'Mark as unread').click();
  await expect(row(page, /^Unread Noor Haddad/)).toBeVisible();
  await segment(page, 'Sent').click();
  await expect(row(page, 'Re: Walk on Saturday?')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Drafts' })).toHaveCount(0);
});

test(
  'scripts, forms and tracking images do nothing, until images are asked for',
  { tag: '@everywhere' },
  async ({ device, page, customer, demo, shot }) => {
    const html = `<p onclick="top.hacked=1">Dear customer</p><script>top.hacked=1</script><img src=x onerror="top.hacked=1">
    <form action="https://tracker.example/form"><input name="pin"><button>Confirm</button></form>
    <div style="background:url(https://tracker.example/css);height:100vh"></div><img alt="pixel" src="https://tracker.example/pixel.gif">
    <table width="600"><tr><td width="600"><div style="width:600px;height:900px">Wide</div></td></tr></table>
    <a href="https://shop.example/offer">The offer</a>`;
    demo.sandbox.mailbox.deliver({
      raw: Buffer.from(`Subject: Suspicious\nContent-Type: text/html\n\n${html}`),
    });
    const fetched = [];
    await page.route('https://tracker.example/**', (route) => {
      fetched.push([route.request().url(), route.request().headers().referer]);
      return route.fulfill({ contentType: 'image/gif', body: '' });
    });
    await openMailbox({ device, page, customer });
    await row(page, 'Suspicious').click();

    const frame = page.frameLocator('iframe');
    await frame.getByText('Dear customer').click();
    await expect(frame.locator('script, form, input, button')).toHaveCount(0);
    expect(await page.locator('iframe').getAttribute('sandbox')).not.toMatch(/scripts|forms|top-navigation/);
    expect(await page.evaluate(() => 'hacked' in window)).toBe(false);
    expect(fetched).toEqual([]);
    // The frame holds all of the message, without scrolling of its own.
    const overflow = (root) =>
      [root.scrollWidth - root.clientWidth, root.scrollHeight - root.clientHeight].some((by) => by > 1);
    await expect.poll(() => frame.locator('html').evaluate(overflow)).toBe(false);

    await button(page, 'Show images').click();
    await expect.poll(() => fetched).toEqual([['https://tracker.example/pixel.gif', undefined]]);
    await button(page, 'Back').click();
    await row(page, 'The allotment in winter').click();
    await expect.poll(() => frame.locator('img[src]').evaluate((image) => image.naturalWidth)).toBe(96);
    await shot('mail-html');
  },
);

test(
  'a draft and its file survive a lost connection and a restart',
  { tag: '@phones' },
  async ({ phone, page, customer, demo, shot }) => {
    const subject = 'Holiday plans';
    await openMailbox({ device: phone, page, customer });
    await write(page, 'bo@example.org, cy', subject);
    await page.locator('input[type=file]').setInputFiles([
      { name: 'plan.txt', mimeType: 'text/plain', buffer: Buffer.from('A private plan') },
      { name: 'film.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(10 * 1024 * 1024) },
    ]);
    await expect(page.getByText('film.mp4 was not attached')).toBeVisible();
    await button(page, 'Send').click();
    await expect(page.getByText('“cy” is not an e-mail address')).toBeVisible();
    await shot('mail-compose-errors');
    await field(page, 'To').fill('bo@example.org');
    await phone.setNetwork('offline');
    await button(page, 'Send').click();
    await expect(page.getByText('No connection').last()).toBeVisible();
    await expect(page.getByText('Draft saved')).toBeVisible();
    const outsideKeychain = [...phone.filesystem.files.values(), ...phone.preferences.values.values()].join();
    expect(outsideKeychain).not.toMatch(new RegExp(`${subject}|tcm_|A private plan|${btoa('A private pl')}`));

    await phone.restart('/more/mail');
    await expect(page.getByText('No connection')).toBeVisible();
    await shot('mail-offline');
    await row(page, subject).click();
    await expect(field(page, 'Message')).toHaveValue('See you there.');
    await phone.setNetwork('online');
    await button(page, 'Send').click();
    await expect(page.getByText('Message sent').first()).toBeVisible();
    const [sent, ...more] = await sentWith(demo, subject);
    expect([Buffer.from(sent.attachments[0].content).toString(), more]).toEqual(['A private plan', []]);
    expect([...phone.filesystem.files.keys()].join()).not.toContain('mail-draft-file');
  },
);

test('a send whose answer was lost goes out once, and an edited one asks first', async ({
  device,
  page,
  customer,
  demo,
}) => {
  await openMailbox({ device, page, customer });
  const loseAnswer = () =>
    page.route(
      '**/v1/mail/messages',
      async (route) => {
        const request = route.request();
        await fetch(request.url(), { method: 'POST', headers: request.headers(), body: request.postData() });
        await route.abort();
      },
      { times: 1 },
    );
  await write(page, 'bo@example.org', 'Only once');
  await loseAnswer();
  await button(page, 'Send').click();
  await expect(page.getByText('No connection')).toBeVisible();

  await device.restart('/more/mail');
  await row(page, 'Only once').click();
  await field(page, 'Message').fill('Changed');
  await button(page, 'Send').click();
  await expect(page.getByText('An earlier version of this message')).toBeVisible();
  await button(page, 'Cancel').click();
  await field(page, 'Message').fill('See you there.');
  await button(page, 'Send').click();
  await expect(page.getByText('Message sent').first()).toBeVisible();
  expect(await sentWith(demo, 'Only once')).toHaveLength(1);
});

test('an expired mail token keeps the account and the draft, and refused recipients are named', async ({
  device,
  page,
  customer,
  demo,
  shot,
}) => {
  await openMailbox({ device, page, customer });
  await write(page, 'nobody@x.invalid', 'Refusals');
  demo.clock.advance(15 * DAY);
  await button(page, 'Send').click();
  await expect(page.getByText('Please sign in to your mailbox again. Your drafts are safe.')).toBeVisible();
  await signInToMailbox(page);
  await button(page, 'Send').click();
  await expect(field(page, 'To')).toHaveAccessibleDescription('The mail server refused: nobody@x.invalid');
  await field(page, 'To').fill('nobody@x.invalid; bo@example.org');
  await button(page, 'Send').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Sent, but not to everyone' })).toContainText(
    'nobody@x.invalid',
  );
  await check(page, shot, 'mail-partly-sent');
  await button(page, 'Done').click();

  await button(page, 'Sign out').click();
  await dialog(page).getByRole('button', { name: 'Sign out' }).click();
  await expect(field(page, 'E-mail address')).toHaveValue('');
  await expect(page).toHaveURL(/\/more\/mail$/);
});

test(
  'opens and forwards an attachment',
  { tag: '@everywhere' },
  async ({ device, page, customer, demo, platform }) => {
    await openMailbox({ device, page, customer });
    await page.getByRole('searchbox').fill('boathouse');
    await expect(page.getByRole('listitem')).toHaveCount(1);
    await row(page, 'Noor Haddad').click();
    const attachment = page.getByRole('button', { name: 'What to bring.txt' });
    if (platform === 'web') {
      const [download] = await Promise.all([page.waitForEvent('download'), attachment.click()]);
      expect(download.suggestedFilename()).toBe('What to bring.txt');
    } else {
      device.share.cancels = true;
      await attachment.click();
      await expect
        .poll(() => device.share.sheets)
        .toMatchObject([{ files: [expect.stringMatching(/What to bring\.txt$/)] }]);
      expect(device.filesystem.files.get('CACHE/received/What to bring.txt').toString()).toMatch(/^Boots/);
    }
    await button(page, 'Forward').click();
    await field(page, 'To').fill('bo@example.org');
    await field(page, 'Subject').fill('Passed on');
    await button(page, 'Send').click();
    await expect(page.getByText('Message sent').first()).toBeVisible();
    expect(await sentWith(demo, 'Passed on')).toMatchObject([
      { attachments: [{ filename: 'What to bring.txt' }] },
    ]);
  },
);

test('pages on, searches, and deletes only after confirmation', async ({
  device,
  page,
  customer,
  demo,
  shot,
}) => {
  demo.sandbox.mailbox.refill([]);
  await openMailbox({ device, page, customer });
  await expect(page.getByText('Your inbox is empty')).toBeVisible();
  await check(page, shot, 'mail-empty');
  for (let n = 1; n <= 120; n++) demo.sandbox.mailbox.deliver({ raw: plainMail(`Note ${n}.`) });
  await button(page, 'Refresh').click();
  await expect(row(page, 'Note 120.')).toBeVisible();
  // Each flick to the end brings one more page, and leaves the reader where they were.
  const flick = () =>
    page
      .locator('.scroller')
      .last()
      .evaluate((scroller) => (scroller.scrollTop = scroller.scrollHeight));
  for (const [loaded, lastRead] of [
    ['100', 'Note 71.'],
    ['120', 'Note 21.'],
  ]) {
    await flick();
    await expect(page.getByRole('listitem').first()).toHaveAttribute('aria-setsize', loaded);
    await expect(row(page, lastRead)).toBeInViewport();
  }
  await flick();
  await expect(row(page, 'Note 1.')).toBeInViewport();
  expect(await page.getByRole('listitem').count()).toBeLessThan(50);

  await row(page, 'Note 2.').click();
  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  await expect(dialog(page)).toBeHidden();
  await button(page, 'Delete').click();
  await dialog(page).getByRole('button', { name: 'Delete' }).click();
  await expect(row(page, 'Note 3.')).toBeVisible();
  await expect(row(page, 'Note 2.')).toHaveCount(0);
  await page.getByRole('searchbox').fill('nowhere');
  await expect(page.getByText('No messages found')).toBeVisible();
});

test('dark mail stays readable, has a plain text, and its photo can be saved', async ({
  device,
  page,
  customer,
  demo,
  shot,
}) => {
  const dot =
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
  const html = `<style>.card { background: #111 } .cta { background: #06c }</style>
    <div class="card" style="color:#fff">In a class <a class="cta" style="color:#fff" href="https://shop.example">Buy</a></div>
    <p style="color:#fff;background:#013 url(https://shop.example/sky.png)">Beside a picture</p>
    <table><tr><td bgcolor="#000">Coloured by a sheet</td></tr></table><img src="cid:photo" alt="Photo">`;
  const parts = `--b\r\nContent-Type: text/html\r\n\r\n${html}\r\n--b\r\nContent-Type: image/png; name="photo.png"\r\nContent-ID: <photo>\r\nContent-Transfer-Encoding: base64\r\n\r\n${dot}\r\n--b--\r\n`;
  const raw = Buffer.from(
    `From: shop@shop.example\r\nSubject: Night sale\r\nContent-Type: multipart/related; boundary=b\r\n\r\n${parts}`,
  );
  demo.sandbox.mailbox.refill([{ raw }]);
  await openMailbox({ device, page, customer });
  await row(page, /Night sale/).click();
  const frame = page.frameLocator('app-html-frame iframe');
  const [dark, white] = ['rgb(17, 22, 28)', 'rgb(255, 255, 255)'];
  for (const [text, colour] of [
    ['In a class', dark],
    ['Buy', dark],
    ['Beside a picture', white],
    ['Coloured by a sheet', white],
  ])
    await expect(frame.getByText(text)).toHaveCSS('color', colour);
  await shot('mail-dark');
  await button(page, /^photo\.png/).click();
  await expect.poll(() => device.share.sheets).toHaveLength(1);
  await button(page, 'Show as plain text').click();
  await expect(page.getByText('Beside a picture')).toBeVisible();
});

test('a draft is still there when the address is typed in another case', async ({
  device,
  page,
  customer,
}) => {
  await openMailbox({ device, page, customer });
  await write(page, 'friend@example.org', 'Half written');
  await expect.poll(() => JSON.stringify([...device.secureStorage.values])).toContain('See you there.');
  await device.kill();
  for (const [key, value] of device.secureStorage.values)
    if (key.includes('mail.session'))
      device.secureStorage.values.set(key, value.replaceAll('demo@', 'Demo@'));
  await device.restart('/more/mail');
  await expect(row(page, /Half written/)).toBeVisible();
});
