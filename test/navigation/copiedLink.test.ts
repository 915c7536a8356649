import {claimCopiedLink} from '@actions/copiedLink';
import {createDraft} from '@actions/receipts/drafts';
import {FISCAL_ID, MONTENEGRO_LINK} from '../receiptLink/links';
import {createTestRuntime} from '../support/testRuntime';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe('claimCopiedLink', () => {
  it('returns the receipt link in a message', async () => {
    expect(
      await claimCopiedLink(runtime, `Your receipt: ${MONTENEGRO_LINK}`),
    ).toMatch(new RegExp(`^https://.*${FISCAL_ID}`));
  });

  it('returns null for a link that was already offered', async () => {
    await claimCopiedLink(runtime, MONTENEGRO_LINK);

    expect(await claimCopiedLink(runtime, MONTENEGRO_LINK)).toBeNull();
  });

  it('returns null for a stored receipt', async () => {
    await createDraft(runtime, {source: 'qr', text: MONTENEGRO_LINK});

    expect(await claimCopiedLink(runtime, MONTENEGRO_LINK)).toBeNull();
  });

  it('returns null for a link that is not a receipt', async () => {
    expect(await claimCopiedLink(runtime, 'https://example.com')).toBeNull();
  });
});
