import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { createDraftPlan } from '@/dev/sample-plans';
import { createTestPhone, launchApp, renderApp } from '@/test/render-app';
import { completeSignIn, pressButton } from '@/test/user-actions';

import {
  createPlanSeed,
  getEmailedAddresses,
  getEmailField,
  renderSendForm,
  SENDER_EMAIL,
  sendTo,
} from './sharing-helpers';

describe('sending', () => {
  test('each recipient goes from Queued to Sent, and a message says so', async () => {
    const { api } = await renderSendForm();
    api.setWorkerPaused(true);

    await sendTo('Nan <nan@example.com>', 'sam@example.com');
    expect(await screen.findAllByText('Queued')).toHaveLength(2);
    await act(async () => api.setWorkerPaused(false));

    expect(await screen.findByText('Sent to Nan and sam@example.com.')).toBeOnTheScreen();
    expect(screen.getAllByText('Sent')).toHaveLength(2);
    expect(getEmailField(1)).toHaveDisplayValue('');
  });

  test('a failed send says why', async () => {
    await renderSendForm();

    await sendTo('refused@example.com');

    expect(await screen.findByText(/This address was refused/)).toBeOnTheScreen();
  });

  test('Retry queues a failed send again', async () => {
    const { api } = await renderSendForm();
    await sendTo('refused@example.com');
    await screen.findByText('Failed');
    api.setWorkerPaused(true);

    await pressButton('Retry sending to refused@example.com');

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
  });

  test('an invalid address shows its cause and nothing is sent', async () => {
    const { api } = await renderSendForm();

    await sendTo('nan@example.com', 'sam');

    expect(await screen.findByText(/needs an @/)).toBeOnTheScreen();
    expect(getEmailedAddresses(api)).toEqual([]);
  });

  test('an empty form asks for an address', async () => {
    await renderSendForm();

    await pressButton('Send email');

    expect(await screen.findByText('Enter an email address.')).toBeOnTheScreen();
  });

  test('sending again after a lost response emails each person once', async () => {
    const seed = createPlanSeed();
    const { services, api } = await createTestPhone({ email: SENDER_EMAIL, plans: [seed] });
    const adapter = services.httpAdapter;
    let isResponseLost = true;
    services.httpAdapter = async (config) => {
      const response = await adapter(config);
      if (isResponseLost && config.url?.endsWith('/send')) throw new AxiosError('Network Error');
      return response;
    };
    await launchApp(services, `/plans/${seed.id}/send`);
    await sendTo('nan@example.com');
    await screen.findByText(/Couldn’t reach Saltbush/);
    isResponseLost = false;

    await pressButton('Send email');

    await screen.findByText('Sent to nan@example.com.');
    expect(getEmailedAddresses(api)).toEqual(['nan@example.com']);
  });

  test('a person typed while the request is in flight stays in the form', async () => {
    const seed = createPlanSeed();
    const { services } = await createTestPhone({ email: SENDER_EMAIL, plans: [seed] });
    const adapter = services.httpAdapter;
    let releaseRequest = () => {};
    const release = new Promise<void>((resolve) => (releaseRequest = resolve));
    services.httpAdapter = async (config) => {
      if (config.url?.endsWith('/send')) await release;
      return adapter(config);
    };
    await launchApp(services, `/plans/${seed.id}/send`);
    await sendTo('nan@example.com');
    await pressButton('Add another');
    await act(async () => fireEvent.changeText(getEmailField(2), 'sam@exa'));

    releaseRequest();

    await screen.findByText('Sent to nan@example.com.');
    expect(getEmailField(1)).toHaveDisplayValue('sam@exa');
  });

  test('nothing is sent while the plan has changes that cannot be uploaded', async () => {
    const seed = createPlanSeed();
    const { services, client } = await createTestPhone({ email: SENDER_EMAIL, plans: [seed] });
    client.setSwitches({ refusal: 'service_unavailable' });
    await launchApp(services, `/plans/${seed.id}/send`);

    await sendTo('nan@example.com');

    expect(await screen.findByText(/Nothing was sent/)).toBeOnTheScreen();
    expect(getEmailField(1)).toHaveDisplayValue('nan@example.com');
  });

  test('a storage failure is explained without its technical message', async () => {
    const { api, database } = await renderSendForm({ isGuest: true });
    await pressButton('Sign in to send');
    await completeSignIn(api, SENDER_EMAIL);
    await pressButton('Not now');
    await screen.findByText('Sending also saves this plan to your account.');
    jest.spyOn(database, 'runAsync').mockRejectedValue(new Error('SQLITE_FULL'));

    await sendTo('nan@example.com');

    expect(await screen.findByText(/Nothing was sent/)).toBeOnTheScreen();
  });

  test('the sender’s name shows in the preview and is saved to the account', async () => {
    const { api } = await renderSendForm();

    fireEvent.changeText(screen.getByLabelText('Your name (optional)'), ' Alex ');
    expect(await screen.findByText(/^Alex shared a bushfire plan: Home/)).toBeOnTheScreen();
    await sendTo('nan@example.com');

    await screen.findByText('Sent to nan@example.com.');
    expect(api.state.accounts[0]?.user.displayName).toBe('Alex');
  });

  test('the preview shows the plan that the family will read', async () => {
    await renderSendForm();

    await pressButton(/Preview the plan/);

    expect(await screen.findByText(/Whittlesea Rd/)).toBeOnTheScreen();
  });

  test('a draft is marked as one before it is sent', async () => {
    await renderSendForm({ plan: createDraftPlan() });

    expect(screen.getByText(/This plan is a draft/)).toBeOnTheScreen();
  });
});

describe('recipients', () => {
  test('the form holds ten people at most', async () => {
    await renderSendForm();

    for (let count = 1; count < 10; count += 1) await pressButton('Add another');

    expect(screen.getByText('You can send to 10 people at a time.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add another' })).toBeNull();
  });

  test('removing a person keeps the others', async () => {
    await renderSendForm();
    await pressButton('Add another');
    fireEvent.changeText(getEmailField(2), 'sam@example.com');

    await pressButton('Remove person 1');

    expect(getEmailField(1)).toHaveDisplayValue('sam@example.com');
  });

  test('typing survives leaving the screen', async () => {
    const { services, planId } = await renderSendForm();
    await act(async () => fireEvent.changeText(getEmailField(1), 'nan@exa'));

    screen.unmount();
    await launchApp(services, `/plans/${planId}/send`);

    expect(getEmailField(1)).toHaveDisplayValue('nan@exa');
  });

  test('one account’s typing is not shown to another', async () => {
    const plans = [createPlanSeed()];
    const path = `/plans/${plans[0]!.id}/send`;
    await renderApp({ path, plans, email: SENDER_EMAIL });
    await act(async () => fireEvent.changeText(getEmailField(1), 'nan@exa'));

    screen.unmount();
    await renderApp({ path, plans, email: 'sam@example.com' });

    expect(getEmailField(1)).toHaveDisplayValue('');
  });

  test('an earlier recipient is added in one tap', async () => {
    const { services, planId } = await renderSendForm();
    await sendTo('Nan <nan@example.com>');
    await screen.findByText('Sent to Nan.');
    screen.unmount();
    await launchApp(services, `/plans/${planId}/send`);

    await pressButton('Nan');

    expect(getEmailField(1)).toHaveDisplayValue('nan@example.com');
  });

  test('a contact fills the blank entry', async () => {
    await renderSendForm();

    await pressButton('From contacts');

    await waitFor(() => expect(getEmailField(1)).toHaveDisplayValue('june.walker@example.com'));
  });

  test('a contact is not added twice', async () => {
    await renderSendForm();
    await pressButton('From contacts');
    await screen.findByDisplayValue('June Walker');

    await pressButton('From contacts');

    expect(screen.getAllByDisplayValue('June Walker')).toHaveLength(1);
  });

  test('a contact with several addresses asks which to use', async () => {
    const { services } = await renderSendForm();
    const emails = ['june@example.com', 'june@example.org'];
    services.contactPicker.nextResult = { outcome: 'picked', name: 'June', emails };

    await pressButton('From contacts');
    await pressButton('june@example.org');

    expect(getEmailField(1)).toHaveDisplayValue('june@example.org');
  });

  test('a contact with no address keeps its name and asks for one', async () => {
    const { services } = await renderSendForm();
    services.contactPicker.nextResult = { outcome: 'picked', name: 'June', emails: [] };

    await pressButton('From contacts');

    expect(await screen.findByText(/has no email/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('June')).toBeOnTheScreen();
  });

  test('denied contacts access says what to do', async () => {
    const { services } = await renderSendForm();
    services.contactPicker.nextResult = { outcome: 'denied' };

    await pressButton('From contacts');

    expect(await screen.findByText(/Allow contacts/)).toBeOnTheScreen();
  });
});

describe('without email', () => {
  test('offline, email is disabled and the PDF still works', async () => {
    const { services, setOffline } = await renderSendForm();
    await act(async () => setOffline(true));

    await pressButton('Share PDF');

    expect(screen.getByText('Connect to send by email')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send email' })).toBeDisabled();
    await waitFor(() => expect(services.pdfExporter.exportedDocuments).toHaveLength(1));
  });

  test('a guest signs in, returns to the form, and sending saves the plan', async () => {
    const { api } = await renderSendForm({ isGuest: true });
    fireEvent.changeText(getEmailField(1), 'nan@example.com');

    await pressButton('Sign in to send');
    await completeSignIn(api, SENDER_EMAIL);
    await pressButton('Not now');
    await screen.findByText('Sending also saves this plan to your account.');
    await pressButton('Send email');

    expect(await screen.findByText('Sent to nan@example.com.')).toBeOnTheScreen();
  });
});
