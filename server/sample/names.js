const community = (weight, women, men, surnames) => ({
  weight,
  women: women.split(/\s+/),
  men: men.split(/\s+/),
  surnames: surnames.split(/\s+/),
});

const lightSkin = ['#F8D9C4', '#F3C9AC', '#EDBC9B'];
const brownSkin = ['#DDA877', '#C68B5C', '#B0754A'];
const darkSkin = ['#96603C', '#7B4A2D', '#643A24'];
const darkHair = ['#201A1A', '#2F2320', '#40291E'];
const anyHair = [...darkHair, '#6B4226', '#8D5A2B', '#B5532A', '#D6A55A', '#A9ADB5'];

/** Names that go together, with the colours that their portraits are drawn in. */
export const communities = [
  {
    ...community(
      24,
      `Aoife Ciara Siobhán Orla Róisín Sinéad Gráinne Maeve Clodagh Emma Sarah Kate Laura Deirdre
       Eimear Méabh Fiona Hannah Rachel Una Bríd Helen Grace Aisling Saoirse Louise Claire Nora`,
      `Cian Conor Eoin Darragh Oisín Seán Pádraig Fionn Declan Ronan Colm Liam Mark David Brian
       Kevin Shane Donal Fergal Cathal Rory Niall Peter Barry Hugh Tadhg Martin Gavin`,
      `Murphy Kelly Walsh Ryan Doyle Kavanagh Nolan Brennan Farrell Dunne Keogh Whelan Daly Quinn
       Gallagher Fitzgerald O’Brien O’Connor O’Neill McCarthy Lynch Hayes Moran Sheridan Tierney
       Cullen Redmond Molloy Healy Foley Hegarty Devlin Costello Lawlor Kinsella Flanagan`,
    ),
    skin: lightSkin,
    hair: anyHair,
  },
  {
    ...community(
      3,
      'Kasia Magda Ola Ewa Zofia Marta',
      'Marek Paweł Łukasz Piotr Bartek Jan',
      'Wójcik Mazur Kowalczyk Zając Król Pawlak Sikora',
    ),
    skin: lightSkin,
    hair: anyHair,
  },
  {
    ...community(
      4,
      'Ana Camila Beatriz Lucía Inês Marina',
      'Rafael João Mateo Thiago Diego Bruno',
      'Silva Ferreira Costa Almeida García Moreno Ribeiro',
    ),
    skin: [...lightSkin, ...brownSkin],
    hair: darkHair,
  },
  {
    ...community(
      3,
      'Priya Anjali Meera Divya Asha',
      'Arjun Rohan Vikram Nikhil Sanjay',
      'Nair Sharma Patel Menon Rao Iyer',
    ),
    skin: brownSkin,
    hair: darkHair,
  },
  {
    ...community(
      3,
      'Amara Funmi Zainab Blessing Ngozi',
      'Tunde Emeka Kofi Daniel Femi',
      'Adeyemi Eze Mensah Balogun Okoro Afolabi',
    ),
    skin: darkSkin,
    hair: darkHair,
  },
  {
    ...community(2, 'Mei Lin Yan Jia', 'Wei Jun Hao Kai', 'Chen Wang Zhang Liu Huang'),
    skin: lightSkin,
    hair: darkHair,
  },
  {
    ...community(2, 'Leila Yasmin Noor Rana', 'Omar Karim Yusuf Sami', 'Haddad Khalil Nasser Aziz'),
    skin: brownSkin,
    hair: darkHair,
  },
  {
    ...community(2, 'Lena Greta Jule Anke', 'Jonas Felix Lukas Jörg', 'Müller Weber Becker Vogt'),
    skin: lightSkin,
    hair: anyHair,
  },
];
