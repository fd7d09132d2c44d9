import { fireEvent, screen } from '@testing-library/react-native';
import { buildContact } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { renderTestApp } from '../../../dev/testing/renderTestApp';

async function searchContacts(searchQuery) {
  await renderTestApp(await createTestApp({ contacts: [buildContact()] }));
  fireEvent.press(screen.getByText('Contacts'));
  await screen.findByText('Priya Raman');
  fireEvent.changeText(screen.getByRole('searchbox'), searchQuery);
}

it('widens a search that finds no lead to everyone', async () => {
  await searchContacts('priya');
  fireEvent.press(screen.getByText('Leads'));
  await screen.findByText('No leads match “priya”.');

  fireEvent.press(screen.getByText('Search everyone'));

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
});

it('offers a new lead when a search finds nobody', async () => {
  await searchContacts('lindqvist');

  fireEvent.press(await screen.findByText('Add a lead'));

  expect(await screen.findByText('Save lead')).toBeOnTheScreen();
});
