// ISO 4217, written out because Hermes has no Intl.supportedValuesOf, and because engines
// disagree on some currencies' decimals, which would change what a stored amount means.
const codesByDecimals = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
      CDF CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ
      GYD HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL
      MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR
      PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT
      TOP TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const decimalsByCode = new Map(
  Object.entries(codesByDecimals).flatMap(([decimals, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(decimals)]),
  ),
);

export const currencyCodes = [...decimalsByCode.keys()].sort();

export const decimalsOf = (currency) => decimalsByCode.get(currency);

const codesBySign = {
  '€': 'EUR',
  '£': 'GBP EGP FKP GIP LBP SHP SSP SYP',
  '¥': 'JPY CNY',
  円: 'JPY',
  元: 'CNY TWD HKD',
  '₹': 'INR',
  '₩': 'KRW KPW',
  '₺': 'TRY',
  '₪': 'ILS',
  '₴': 'UAH',
  '₽': 'RUB',
  '₦': 'NGN',
  '₱': 'PHP',
  '₫': 'VND',
  '฿': 'THB',
  $: `USD ARS AUD BBD BMD BND BRL BSD BZD CAD CLP COP CUP CVE DOP FJD GYD HKD JMD KYD LRD MOP MXN
      NAD NIO NZD SBD SGD SRD TOP TTD TWD UYU WST XCD`,
  '৳': 'BDT',
  원: 'KRW',
  R$: 'BRL',
  EC$: 'XCD',
  NT$: 'TWD',
  RD$: 'DOP',
  FR: 'CHF',
  KR: 'DKK ISK NOK SEK',
  ZŁ: 'PLN',
  KČ: 'CZK',
  FT: 'HUF',
  LEI: 'RON MDL',
  TL: 'TRY',
  РУБ: 'RUB BYN',
  ГРН: 'UAH',
  KD: 'KWD',
  DH: 'AED MAD',
  RS: 'INR PKR LKR NPR MUR SCR',
  RM: 'MYR',
  RP: 'IDR',
  R: 'ZAR',
  KSH: 'KES',
  'S/': 'PEN',
  CG: 'XCG',
  FCFA: 'XAF XOF',
  'F CFA': 'XAF XOF',
  CFPF: 'XPF',
};

const signsByWord = { EURO: '€', DOLLAR: '$', POUND: '£', RUPEE: 'RS' };

const listedFor = (sign) => codesBySign[sign]?.split(/\s+/) ?? [];

/** The currencies that a sign or code typed beside an amount can stand for. */
export function currenciesSigned(sign) {
  const name = sign.toUpperCase().replace(/\.$/, '');
  if (decimalsByCode.has(name)) return [name];
  const listed = listedFor(signsByWord[name.replace(/S$/, '')] ?? name);
  // "A$", "CA$" and "CN¥" put the start of the code before a sign that several share.
  const [, start, shared] = name.match(/^([A-Z]{1,3})(\p{Sc})$/u) ?? [];
  return listed.length > 0 ? listed : listedFor(shared).filter((code) => code.startsWith(start));
}
