import { fireEvent, screen } from '@testing-library/react-native';
import { buildContact } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { pressText } from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';

async function searchContacts(searchQuery) {
  await renderTestApp(await createTestApp({ contacts: [buildContact()] }));
  await pressText('Contacts');
  await screen.findByText('Priya Raman');
  fireEvent.changeText(screen.getByRole('searchbox'), searchQuery);
}

it('widens a search that finds no lead to everyone', async () => {
  await searchContacts('priya');
  await pressText('Leads');
  await screen.findByText('No leads match “priya”.');

  await pressText('Search everyone');

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
});

it('offers a new lead when a search finds nobody', async () => {
  await searchContacts('lindqvist');

  await pressText('Add a lead');

  expect(await screen.findByText('Save lead')).toBeOnTheScreen();
});
