import { createWordSet } from './words';

export const HONORIFICS = createWordSet(`
  mr mrs ms miss mx dr prof professor sir dame rev capt herr frau dipl ing kfm mag med rer nat mme mlle me
  sr sra srta dra lic eng engr arq dott ssa avv arch ir drs mgr inz adv
`);

/** Degrees, licenses and generations that follow a name. */
export const NAME_SUFFIXES = createWordSet(`
  jr sr ii iii iv phd md mba msc bsc beng meng cpa cfa cfp esq pe peng ceng pmp rn dds dmd dvm jd
  llm llb aia cissp acca fca mrics pharmd mph facs cpcu clu ing
`);

export const SURNAME_PARTICLES = createWordSet(`
  van von vom zu zur der den ter ten de del della dei di da das dos do du des la le los al el bin
  binti bint ibn abu af st te o ni mac
`);

/** Surnames that are printed before the given name and are rarely given names themselves. */
export const LEADING_SURNAMES = createWordSet(`
  wang zhang liu chen huang zhao wu zhou xu zhu guo li wong chan cheung tan lim ng goh choi nguyen tran pham
`);

export const KOREAN_SURNAMES = createWordSet('kim lee park jung kang cho yoon');

/** In the middle of a name, one of these begins a double surname. So does any word in -ez. */
export const IBERIAN_SURNAMES = createWordSet(`
  garcia ruiz diaz moreno munoz romero alonso navarro torres ramos gil serrano molina blanco morales
  ortega delgado castro ortiz rubio sanz iglesias medina castillo flores rivera reyes cruz vargas
  mendoza herrera aguilar rojas silva santos oliveira souza sousa pereira costa ferreira almeida lima
`);

/** Frequent given names of many languages. They are evidence for a name, never a requirement. */
export const GIVEN_NAMES = createWordSet(`
  aaron adam ahmed aisha alan alberto alejandro alessandro alex alexander alexandra ali alice amanda
  amit amy ana anders andrea andreas andrew angel angela anil ann anna anne anthony antonio barbara ben
  benjamin beth brian bruno camille carlos carmen carol caroline catherine charles charlotte chiara
  chris christian christine christopher claire claudia cristina daniel daniela david deborah dennis
  diana diego eduardo edward elena elizabeth emily emma eric erik eva fatima fernando francesca
  francesco francisco francois frank gabriel gary george giovanni giulia giuseppe grace greg hannah hans
  hassan heather helen henry hiroshi ian ibrahim isabel isabelle ivan jack jacob james jan jane jason
  javier jean jeff jennifer jessica jim joao joe johan john jonathan jorge jose joseph joshua juan julia
  julie karen karl kate katherine kelly kenji kevin lars laura lauren linda lisa luca lucas lucia luis
  manuel marc marco marcus margaret maria marie mario mark markus marta martin mary matteo matthew
  megan melissa michael michelle miguel mike mohamed mohammed muhammad nancy natalie nathan nicolas
  nicole nina olga oliver olivia omar pablo paolo patricia patrick paul paula pedro peter philip
  philippe pierre piotr priya rachel rafael rahul raj rajesh rebecca ricardo richard robert roberto
  robin rosa ryan sabine sam samuel sandra sara sarah scott sean simon sofia sophie stefan stephanie
  stephen steve steven susan sven thomas tim timothy tom victor victoria william wolfgang yuki
`);
