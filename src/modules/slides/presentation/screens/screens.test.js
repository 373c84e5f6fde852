import { fireEvent, screen } from '@testing-library/react-native';
import PagerView from 'react-native-pager-view';
import { mountScreen } from '../../../../../test/support/phone';
import { DeckScreen, NewDeckScreen } from '.';

const slides = [1, 2, 3, 4, 5].map((n) => ({
  id: `s${n}`,
  title: `Point ${n}`,
  bullets: ['Why'],
  scene: `scene ${n}`,
}));
const DECK = { id: 'd', title: 'Point 1', occasion: 'lesson', slides, pictures: {}, status: 'outline' };

const mountDeck = (fields) =>
  mountScreen(DeckScreen, { params: { deckId: 'd' }, cached: [[['decks', 'd'], { ...DECK, ...fields }]] });
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('the page count comes from the request', async () => {
  await mountScreen(NewDeckScreen);
  fireEvent.changeText(screen.getByLabelText('Request'), 'product launch, 8 pages');
  press('Next');
  expect(screen.getByLabelText('Pages')).toHaveDisplayValue('8');
});

test('slides move by their buttons', async () => {
  await mountDeck();
  press('Move Slide 1 down');
  press('Edit Slide 2: Point 1');
  expect(screen.getByLabelText('Bullet 1')).toHaveDisplayValue('Why');
});

test('the template that suits the occasion best is chosen', async () => {
  await mountDeck();
  press('Next');
  expect(screen.getByRole('radio', { name: 'Meadow, Suggested: Lesson' })).toBeChecked();
});

test('a swipe shows the next slide with the source of its picture', async () => {
  const pictures = { s2: { key: 'k', source: { url: 'https://tides.example/a' } } };
  await mountDeck({ status: 'ready', templateId: 'meadow', pictures });
  fireEvent(screen.UNSAFE_getByType(PagerView), 'pageSelected', { nativeEvent: { position: 1 } });
  expect(screen.getByText('Slide 2 of 5')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /tides\.example/ })).toBeOnTheScreen();
});
