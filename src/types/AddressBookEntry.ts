export interface AddressBookFields {
  firstName: string;
  lastName: string;
  company: string;
  title: string;
  /** A label that is read back is in the phone's language. */
  phones: { label: string; number: string }[];
  emails: string[];
  urls: string[];
}

export interface AddressBookEntry extends AddressBookFields {
  id: string;
  /** True when the entry has a note, birthday, postal address or messenger name. The app writes none. */
  hasOtherDetails?: boolean;
}
