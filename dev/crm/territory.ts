// An invented sales territory. Its numbers are in ranges reserved for fiction.
import { deburr } from 'es-toolkit';

export interface SeedAddress {
  street: string;
  city: string;
  state?: string;
  country: string;
  lat?: number;
  lng?: number;
}

export interface SeedPerson {
  crmKind?: 'contact' | 'lead';
  firstName: string;
  lastName: string;
  company?: string;
  title?: string;
  mobilePhone?: string;
  workPhone?: string;
  email?: string;
  /** A contact's account address, or a lead's own. */
  address?: SeedAddress;
}

export const REP_NAME = 'Dana Whitlock';

function buildLocalAddress(
  street: string,
  lat?: number,
  lng?: number,
): SeedAddress {
  return { street, city: 'Port Marlow', state: 'CA', country: 'USA', lat, lng };
}

const COMPANY_ADDRESSES: Record<string, SeedAddress> = {
  'Halden Medical Supply': buildLocalAddress(
    '480 Alder Street',
    37.7793,
    -122.4071,
  ),
  'Brightwater Freight': buildLocalAddress('12 Pier Road', 37.7886, -122.3921),
  'Corvane Packaging': buildLocalAddress(
    '905 Foundry Avenue',
    37.7702,
    -122.4195,
  ),
  'Tidewell Dental Group': buildLocalAddress(
    '77 Harbor View',
    37.7871,
    -122.4032,
  ),
  'Northvale Grocers': buildLocalAddress(
    '210 Linden Park Way',
    37.7832,
    -122.4089,
  ),
  'Larkmoor Hotels': buildLocalAddress('1 Esplanade', 37.7786, -122.3998),
  'Ostrander Tool Works': buildLocalAddress(
    '640 Foundry Avenue',
    37.7861,
    -122.4102,
  ),
  'Ridgefern Foods': buildLocalAddress('88 Mill Road', 37.7828, -122.4004),
  'Saltmarsh Catering': buildLocalAddress(
    '315 Alder Street',
    37.7768,
    -122.4118,
  ),
  'Pellworth Laboratories': buildLocalAddress('52 Science Loop'),
  'Ashgrove Care Homes': {
    street: '14 Cannon Row',
    city: 'London',
    country: 'United Kingdom',
  },
  'Kühlwerk Brandt GmbH': {
    street: 'Speicherstraße 9',
    city: 'Berlin',
    country: 'Deutschland',
  },
};

// First name, last name, title, company, mobile phone, work phone.
const CONTACT_TABLE = `
  Priya     | Raman          | Procurement Director | Halden Medical Supply  | (415) 555-0142     | (415) 555-0119
  Owen      | Pryce          | Warehouse Manager    | Halden Medical Supply  | 510.555.0164       |
  Lucía     | Fernández      | Clinical Buyer       | Halden Medical Supply  | 415-555-0143       | 415 555 0100 x136
  Grant     | Ellery         | Finance Director     | Halden Medical Supply  |                    | 415 555 0100 x137
  Marcus    | Oyelaran       | Fleet Manager        | Brightwater Freight    | +1 510 555 0171    | (510) 555-0110
  Noor      | Haddad         | Finance Lead         | Brightwater Freight    |                    | 510-555-0110
  Wesley    | Tran           | Dispatcher           | Brightwater Freight    |                    | 5105550110
  Bridget   | O'Halloran     | Operations Director  | Brightwater Freight    | (510) 555-0172     |
  Elena     | Sokolova       | Purchasing Manager   | Corvane Packaging      | (628) 555-0133     |
  Rafael    | Gonçalves      | Plant Engineer       | Corvane Packaging      | 628 555 0134 (cell) |
  Judith    | Marsh          | Quality Lead         | Corvane Packaging      | 1-628-555-0135     |
  Anil      | Kapoor         | Managing Director    | Corvane Packaging      |                    | 628-555-0136 / 628-555-0137
  Hana      | Abe            | Office Manager       | Tidewell Dental Group  | (415) 555-0150     |
  François  | Lefèvre        | Practice Owner       | Tidewell Dental Group  | (415) 555-0151     |
  Imani     | Wright         | Lead Hygienist       | Tidewell Dental Group  | 415.555.0152       |
  Peter     | Novák          | Bookkeeper           | Tidewell Dental Group  |                    | ask reception
  Camila    | Arroyo         | Buyer                | Northvale Grocers      | (650) 555-0121     |
  Dmitri    | Volkov         | Store Director       | Northvale Grocers      | (650) 555-0122     |
  Zoë       | Quinlan        | Category Manager     | Northvale Grocers      | +16505550123       |
  Samuel    | Eze            | Logistics Planner    | Northvale Grocers      | 650 555 0124       |
  Ingrid    | Bergström      | Facilities Director  | Larkmoor Hotels        | (415) 555-0160     |
  Paolo     | De Luca        | Executive Chef       | Larkmoor Hotels        | (415) 555-0161     |
  Renée     | Jacquet        | General Manager      | Larkmoor Hotels        | (415) 555-0162     | (415) 555-0163 ext. 4
  Tobias    | Underhill      | Night Manager        | Larkmoor Hotels        |                    |
  Kwame     | Boateng        | Plant Manager        | Ostrander Tool Works   | (510) 555-0180     |
  Greta     | Ostrander      | President            | Ostrander Tool Works   | (510) 555-0181     |
  Minh      | Nguyễn         | Maintenance Lead     | Ostrander Tool Works   | 510 555-0182       |
  Carol     | Yates          | Accounts Payable     | Ostrander Tool Works   |                    | (510) 555-0183
  Tomás     | Ibarra         | Supply Chain Manager | Ridgefern Foods        | (707) 555-0114     |
  Aisha     | Rahman         | Food Safety Officer  | Ridgefern Foods        | (707) 555-0115     |
  Łukasz    | Żak            | Production Manager   | Ridgefern Foods        | 707-555-0116       |
  Helen     | Garrity        | Controller           | Ridgefern Foods        |                    | (707) 555-0117
  Declan    | Costello       | Head Chef            | Saltmarsh Catering     | (415) 555-0190     |
  Maren     | van der Meer   | Events Director      | Saltmarsh Catering     | (415) 555-0191     |
  Joon-ho   | Kim            | Sous Chef            | Saltmarsh Catering     | 4155550192         |
  Olivia    | Thackeray      | Owner                | Saltmarsh Catering     | (415) 555-0193     |
  Farid     | Mansour        | Lab Manager          | Pellworth Laboratories | (408) 555-0125     |
  Beatrice  | Lindgren       | Research Director    | Pellworth Laboratories | (408) 555-0126     |
  Chidi     | Nwosu          | Procurement Analyst  | Pellworth Laboratories | 408.555.0127       |
  Sofía     | Álvarez        | Compliance Officer   | Pellworth Laboratories | (408) 555-0128     |
  Alistair  | Finch          | Estates Manager      | Ashgrove Care Homes    |                    | 020 7946 0142
  Siobhán   | Devlin         | Head of Nursing      | Ashgrove Care Homes    |                    | +44 (0)20 7946 0143
  Gareth    | Jenkins        | Catering Manager     | Ashgrove Care Homes    |                    | 0044 20 7946 0144
  Jürgen    | Müller         | Geschäftsführer      | Kühlwerk Brandt GmbH   | 0171 3920042       | 030 / 23125 010
  Özlem     | Şahin          | Einkaufsleiterin     | Kühlwerk Brandt GmbH   | +49 171 3920043    |
  Katrin    | Weiß           | Serviceleiterin      | Kühlwerk Brandt GmbH   |                    | (030) 23125-011
`;

const LEAD_TABLE = `
  Yusuf     | Adeyemi        | Owner                | Kestrel Bay Pharmacy   | (415) 555-0101     |
  Mei-Ling  | Chao           | Lab Director         | Quillon Diagnostics    | (650) 555-0102     |
  Hugo      | Brandvold      | Founder              | Fjordline Seafood      | 707 555 0103       |
  Nadia     | Petrescu       | Operations Manager   | Marlow Veterinary      | (510) 555-0104     |
  Caleb     | Whitcombe      | Head Brewer          | Tin Roof Brewing       | 510.555.0105       |
  Anaïs     | Roux           | Pastry Chef          | Maison Roux            | (415) 555-0106     |
  Ravi      | Subramanian    | Pharmacist           | Eastgate Apothecary    |                    | (408) 555-0107
  Tess      | Holloway       | Florist              | Holloway Blooms        | (628) 555-0108     |
  Ibrahim   | Diallo         | Kitchen Manager      | Port Marlow Schools    | +1 (510) 555-0109  |
  Wren      | Castellano     | Co-owner             | Two Spoons Gelato      | 415-555-0111       |
  Björn     | Eklund         | Facilities Lead      | Seaglass Arena         | (650) 555-0112     |
  Marisol   | Peña           | Purchasing Agent     | Valley Fresh Co-op     | (707) 555-0113     |
  Edwin     | Lockhart       | Director             | Lockhart Blood Bank    |                    |
  Keiko     | Tanaka         | General Manager      | Umi Fish Market        | (415) 555-0118     |
`;

function buildEmailAddress(firstName: string, lastName: string): string {
  const localPart = deburr(`${firstName}.${lastName}`)
    .toLowerCase()
    .replace(/[^a-z.]/g, '');
  return `${localPart}@example.com`;
}

function parsePeople(
  table: string,
  crmKind: SeedPerson['crmKind'],
): SeedPerson[] {
  return table
    .trim()
    .split('\n')
    .map(line => {
      const [
        firstName = '',
        lastName = '',
        title,
        company = '',
        mobilePhone,
        workPhone,
      ] = line.split('|').map(cell => cell.trim() || undefined);
      return {
        crmKind,
        firstName,
        lastName,
        title,
        company,
        mobilePhone,
        workPhone,
        email: buildEmailAddress(firstName, lastName),
        address: COMPANY_ADDRESSES[company],
      };
    });
}

export const TERRITORY_PEOPLE = [
  ...parsePeople(CONTACT_TABLE, 'contact'),
  ...parsePeople(LEAD_TABLE, 'lead'),
];
