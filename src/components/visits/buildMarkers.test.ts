import { buildContact } from '../../../dev/testing/builders';
import { buildMarkers } from './buildMarkers';

const priya = buildContact({ company: 'Halden', lat: 37.7793, lng: -122.4071 });

function listMarkerLabels(checkInLat, selectedContact) {
  const markers = buildMarkers({
    contacts: [priya],
    selectedContact,
    visits: [
      {
        contactId: priya.id,
        siteName: 'Halden',
        lat: checkInLat,
        lng: priya.lng,
      },
    ],
    userPosition: null,
    formatTime: () => '9:28',
  });
  return markers.map(marker => marker.accessibilityLabel);
}

it('replaces a contact’s marker with the check-in at its site', () => {
  expect(listMarkerLabels(37.78, null)).toEqual(['Checked in: Halden · 9:28']);
});

it('merges a check-in into the marker of the selected site', () => {
  expect(listMarkerLabels(37.78, priya)).toEqual([
    'Selected: Priya Raman, Halden · 9:28',
  ]);
});

it('keeps both markers for a check-in 1 km from the site', () => {
  expect(listMarkerLabels(37.7703, null)).toEqual([
    'Priya Raman · Halden',
    'Checked in: Halden · 9:28',
  ]);
});
