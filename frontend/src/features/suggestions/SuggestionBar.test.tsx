import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { renderApp, withFakeApi } from '@/testing/render-app';
import { TicketSuggestions } from './SuggestionBar';

const server = withFakeApi();

function Composer() {
  const [draft, setDraft] = useState('');
  return (
    <>
      <TicketSuggestions ticketId="t1" draft={draft} onFill={setDraft} />
      <TextInput aria-label="Reply" value={draft} onChangeText={setDraft} />
    </>
  );
}

it('names the source, fills the box on a tap, and makes way for typed text', async () => {
  const items = [{ text: 'We open at nine.', source: 'bot_answer', title: 'Hours' }];
  server().on('GET /tickets/t1/suggestions', () => [200, { items, canAssist: false }]);
  await renderApp({ screens: { reply: Composer }, path: '/reply', signedInTo: server() });

  fireEvent.press(await screen.findByText('Bot answer · Hours'));
  expect(screen.getByLabelText('Reply').props.value).toBe('We open at nine.');
  fireEvent.changeText(screen.getByLabelText('Reply'), 'My own words');
  expect(screen.queryByTestId('suggestion')).toBeNull();
});

it("shows a writing tool's text first, and puts it in the box only on request", async () => {
  server().on('GET /tickets/t1/suggestions', () => [200, { items: [], canAssist: true }]);
  server().on('POST /tickets/t1/assist', ({ style, text }) => [
    200,
    { text: `${style}: ${text}`, byModel: true },
  ]);
  await renderApp({ screens: { reply: Composer }, path: '/reply', signedInTo: server() });
  fireEvent.changeText(screen.getByLabelText('Reply'), 'no');
  fireEvent.press(await screen.findByLabelText('Writing tools'));
  fireEvent.press(screen.getByText('Make it friendlier'));

  await screen.findByText('friendlier: no');
  expect(screen.getByDisplayValue('no', { includeHiddenElements: true })).toBeTruthy();
  fireEvent.press(screen.getByText('Put in the reply box'));
  expect(screen.getByLabelText('Reply').props.value).toBe('friendlier: no');
});
