import { createWordSet } from './words';

export const ROLE_WORDS = createWordSet(`
  ceo cfo coo cto cio cmo cro ciso chro cpo vp svp evp avp gm president chairman chairwoman chair
  chief officer director manager head lead leader founder cofounder owner proprietor partner principal
  executive associate assistant representative rep agent broker realtor consultant advisor adviser
  specialist analyst engineer architect designer developer scientist researcher professor lecturer
  coordinator administrator supervisor superintendent foreman controller accountant auditor treasurer
  secretary attorney counsel solicitor barrister lawyer paralegal buyer planner estimator surveyor
  technician physician surgeon dentist pharmacist nurse therapist veterinarian editor producer
  photographer strategist recruiter trainer coach instructor chef intern dean inspector practitioner
  inhaber inhaberin vorstand prokurist prokuristin gesellschafter architekt architektin
  directeur directrice gerant gerante responsable charge chargee presidente fondateur fondatrice
  conseiller conseillere avocat avocate acheteur acheteuse attache attachee associe pdg
  directora gerente jefe jefa ejecutivo ejecutiva ingeniero ingeniera socio socia fundador fundadora
  asesor asesora abogado abogada coordinador coordinadora representante consultor consultora analista
  diretor diretora engenheiro engenheira coordenador coordenadora advogado advogada executivo executiva
  direttore direttrice responsabile amministratore titolare consulente ingegnere avvocato
  eigenaar adviseur oprichter vd saljare dyrektor kierownik prezes specjalista reditel jednatel
  mudur muduru uzmani
`);

/** The endings of compound job titles, such as "Vertriebsleiterin" and "Myyntipäällikkö". */
export const ROLE_SUFFIX =
  /(?:leiter|fuhrer|berater|manager|direktor|ingenieur|techniker|referent|anwalt|assistent|kaufer)(?:in)?$|(?:chef|sjef|leder|leider|ledare|ansvarig|directeur|medewerker|paallikko|johtaja|ologist)$/;

export const DEPARTMENT_WORDS = createWordSet(`
  sales marketing operations purchasing procurement development relations resources support success
  accounts finance vertrieb einkauf verkauf ventes achats ventas compras vendas vendite
`);

export const LEGAL_FORMS = createWordSet(`
  inc incorporated llc llp lp pllc pc ltd limited plc corp corporation co company pty pvt pte bhd
  gmbh mbh ag kg ohg ug gbr se sa sas sarl sl slu srl spa snc ltda lda cv bv nv vof ab as asa aps
  oy oyj kk zoo sro kft doo fze fzco
`);

export const ORGANIZATION_WORDS = createWordSet(`
  group holdings partners associates sons brothers industries enterprises international global
  solutions systems services technologies technology tech software labs laboratories networks digital
  consulting advisors advisory capital ventures investments financial bank insurance realty properties
  logistics freight shipping transport trading supply supplies distribution wholesale manufacturing
  engineering construction builders architects design studio studios agency media communications
  medical health healthcare dental clinic hospital pharma pharmaceuticals pharmacy diagnostics
  university college school institute foundation association council city county law legal energy power electric
  electronics robotics analytics security motors automotive aerospace marine foods farms brewing
  bakery coffee catering restaurant hotel hotels plumbing roofing works equipment instruments
  materials packaging plastics steel chemicals products tools interiors photography
  gruppe groupe grupo gruppo groep logistik technik maschinenbau kanzlei universitat cabinet banque
  universite banco universidad servicios soluciones industrias transportes
`);

export const SLOGAN_WORDS = createWordSet(`
  we our your you us since that with for is are it to every better best smarter trusted quality
  making delivering building helping creating connecting driving where tomorrow future excellence
  beyond simply call free thank welcome ihr ihre wir fur seit votre vos notre depuis pour su tu desde para
`);

export const ADDRESS_WORDS = createWordSet(`
  street st road rd avenue ave av boulevard blvd lane ln drive way suite ste floor fl level unit box
  plaza square tower highway parkway strasse str platz postfach rue cedex calle avenida rua via piazza
`);

export const GEOGRAPHIC_WORDS = createWordSet(`
  usa us uk uae united states kingdom canada mexico brazil brasil germany deutschland france spain
  espana italy italia netherlands sweden switzerland austria ireland australia india japan china
  singapore europe asia pacific america africa emea apac north south east west new zealand york los
  angeles san francisco diego chicago boston seattle toronto london paris berlin munich madrid milan
  amsterdam zurich dubai mumbai delhi tokyo hong kong shanghai sydney melbourne sao paulo cape town
`);

export const SHARED_LOCAL_PARTS = createWordSet(`
  info sales contact contacto contato kontakt office hello hi mail admin support service team
  enquiries inquiries orders reception studio ventas post bookings
`);

export const PUBLIC_DOMAIN_NAMES = createWordSet(`
  gmail googlemail yahoo hotmail outlook live icloud me aol proton protonmail gmx web orange qq
  linkedin twitter x facebook instagram github xing
`);
