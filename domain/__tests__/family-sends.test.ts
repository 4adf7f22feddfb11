import {
  describeRecipients,
  type FamilySend,
  getLatestSends,
  getOutdatedSends,
  parseRecipients,
} from '../family-sends';

function createFamilySend(overrides: Partial<FamilySend> = {}): FamilySend {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    planId: '00000000-0000-4000-8000-000000000002',
    recipientName: 'Nan',
    recipientEmail: 'nan@example.com',
    result: 'Sent',
    failureReason: null,
    createdAt: '2027-01-08T09:15:00Z',
    sentAt: '2027-01-08T09:15:01Z',
    isOutdated: false,
    ...overrides,
  };
}

describe('parseRecipients', () => {
  test('trims names and lower-cases addresses', () => {
    expect(parseRecipients([{ name: ' Nan ', email: ' Nan@Example.COM ' }])).toEqual([
      { name: 'Nan', email: 'nan@example.com' },
    ]);
  });

  test('takes a missing name from a pasted address', () => {
    expect(parseRecipients([{ name: '', email: 'June Walker <june@example.com>' }])).toEqual([
      { name: 'June Walker', email: 'june@example.com' },
    ]);
  });

  test('cuts a pasted name to the length that the server accepts', () => {
    const [recipient] = parseRecipients([{ name: '', email: `${'J'.repeat(99)} <j@example.com>` }]);

    expect(recipient?.name).toHaveLength(80);
  });

  test('keeps a repeated address once and drops blank entries', () => {
    const recipients = parseRecipients([
      { name: 'Nan', email: 'nan@example.com' },
      { name: '', email: '' },
      { name: 'Grandma', email: 'NAN@example.com' },
    ]);

    expect(recipients).toEqual([{ name: 'Nan', email: 'nan@example.com' }]);
  });
});

test.each([
  [['Nan'], 'Nan'],
  [['Nan', ''], 'Nan and unnamed@example.com'],
  [['Nan', 'Sam', 'Jo'], 'Nan, Sam and Jo'],
  [['Nan', 'Sam', 'Jo', 'Lee'], 'Nan, Sam and 2 others'],
])('describeRecipients formats %j as %j', (names, expected) => {
  const recipients = names.map((name) => ({ name, email: 'unnamed@example.com' }));

  expect(describeRecipients(recipients)).toBe(expected);
});

test('getLatestSends keeps the newest send for each address', () => {
  const newest = createFamilySend({ result: 'Queued' });
  const other = createFamilySend({ recipientEmail: 'sam@example.com' });

  expect(getLatestSends([newest, other, createFamilySend()])).toEqual([newest, other]);
});

describe('getOutdatedSends', () => {
  const outdated = createFamilySend({ isOutdated: true });

  test('omits a recipient who has since been sent the current plan', () => {
    expect(getOutdatedSends([createFamilySend(), outdated])).toEqual([]);
  });

  test('keeps a recipient whose resend failed', () => {
    expect(getOutdatedSends([createFamilySend({ result: 'Failed' }), outdated])).toEqual([
      outdated,
    ]);
  });

  test('omits a recipient who never received a copy', () => {
    expect(getOutdatedSends([createFamilySend({ result: 'Failed', isOutdated: true })])).toEqual(
      [],
    );
  });
});
