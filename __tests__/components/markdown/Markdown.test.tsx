import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Image } from 'react-native';

import { Markdown } from '@/components/markdown/Markdown';
import { getPlainText } from '@/components/markdown/parser';

jest.mock('expo-linking', () => ({ openURL: jest.fn(() => Promise.resolve(true)) }));

beforeEach(() => jest.clearAllMocks());

test('bold closes between Japanese punctuation and a letter', () => {
  render(<Markdown source="これは**「自己PR」**です" />);

  expect(screen.getByText('「自己PR」')).toHaveStyle({ fontWeight: '700' });
});

test('bold continues across a hard break', () => {
  render(<Markdown source={'**first  \nsecond**'} />);

  expect(screen.getByText('first second')).toBeOnTheScreen();
});

test('a heading has the heading role', () => {
  render(<Markdown source="## Before you join" />);

  expect(screen.getByRole('heading', { name: 'Before you join' })).toBeOnTheScreen();
});

test('a numbered list inside a bullet list counts from its own start', () => {
  render(<Markdown source={'- steps\n\n  3. third\n  4. fourth'} />);

  expect(screen.getByText('4.')).toBeOnTheScreen();
});

test('a table cell follows the alignment of its column', () => {
  render(<Markdown source={'| Part | Share |\n| --- | ---: |\n| Problem | 20% |'} />);

  expect(screen.getByText('20%')).toHaveStyle({ textAlign: 'right' });
});

test('a web link opens outside the app', () => {
  render(<Markdown source="[booths](https://career.test/booths)" />);

  fireEvent.press(screen.getByRole('link'));

  expect(Linking.openURL).toHaveBeenCalledWith('https://career.test/booths');
});

test('a link with another scheme opens nothing', () => {
  render(<Markdown source="[call](tel:0123456789)" />);

  fireEvent.press(screen.getByRole('link'));

  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('an image is not loaded', () => {
  render(<Markdown source="![flyer](https://career.test/flyer.png)" />);

  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('the plain text has no markup and no link targets', () => {
  const markdown = '## Tips\n\n- **Smile** and [book](https://career.test/)';

  expect(getPlainText(markdown)).toBe('Tips\nSmile and book');
});

test.each([
  ['See https://example.ac.jp/a?b=1.', 'https://example.ac.jp/a?b=1'],
  ['詳細：https://example.ac.jp/aをご覧ください', 'https://example.ac.jp/a'],
])('the bare address in %j is a link', (source, expectedUrl) => {
  render(<Markdown source={source} />);

  fireEvent.press(screen.getByRole('link'));

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('a file name is not a link', () => {
  render(<Markdown source="Attach resume.zip" />);

  expect(screen.queryByRole('link')).toBeNull();
});
