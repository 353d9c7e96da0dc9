export interface SampleBook {
  title: string;
  author: string;
  /** In pixels. */
  width: number;
  height: number;
  clothColor: string;
  inkColor: string;
  fontFamily: 'serif' | 'sans-serif';
}

/** From left to right. Dune and Italian Cooking stand in the middle, so they are always in view. */
// prettier-ignore
export const SAMPLE_BOOKS: SampleBook[] = [
  { title: 'Moby Dick', author: 'MELVILLE', width: 140, height: 980, clothColor: '#1d3550', inkColor: '#e9dfc6', fontFamily: 'serif' },
  { title: 'Jane Eyre', author: 'BRONTË', width: 112, height: 860, clothColor: '#d9cdb4', inkColor: '#3a2a22', fontFamily: 'serif' },
  { title: 'FRANKENSTEIN', author: 'Shelley', width: 100, height: 900, clothColor: '#202024', inkColor: '#e8e2d2', fontFamily: 'sans-serif' },
  { title: 'The Odyssey', author: 'HOMER', width: 128, height: 950, clothColor: '#a8442c', inkColor: '#fbeed5', fontFamily: 'serif' },
  { title: 'Middlemarch', author: 'ELIOT', width: 146, height: 880, clothColor: '#4a3560', inkColor: '#f0dfae', fontFamily: 'serif' },
  { title: 'THE HOBBIT', author: 'Tolkien', width: 108, height: 840, clothColor: '#24506b', inkColor: '#f4e7c3', fontFamily: 'sans-serif' },
  { title: 'Emma', author: 'AUSTEN', width: 104, height: 820, clothColor: '#e3c4c0', inkColor: '#54202c', fontFamily: 'serif' },
  { title: 'DUNE', author: 'Frank Herbert', width: 138, height: 880, clothColor: '#d98a2b', inkColor: '#24140a', fontFamily: 'sans-serif' },
  { title: 'Italian Cooking', author: '', width: 122, height: 990, clothColor: '#efe8d8', inkColor: '#a32620', fontFamily: 'serif' },
  { title: 'The Great Gatsby', author: 'FITZGERALD', width: 90, height: 890, clothColor: '#16233f', inkColor: '#e7c66b', fontFamily: 'serif' },
  { title: 'DRACULA', author: 'Stoker', width: 116, height: 850, clothColor: '#6e1a20', inkColor: '#f3e6d0', fontFamily: 'sans-serif' },
  { title: 'Tender Is the Night', author: '', width: 96, height: 910, clothColor: '#c5d3dc', inkColor: '#1b2a3c', fontFamily: 'serif' },
  { title: 'WAR AND PEACE', author: 'Tolstoy', width: 160, height: 1000, clothColor: '#3b2a20', inkColor: '#e2c27a', fontFamily: 'serif' },
  { title: 'Treasure Island', author: 'STEVENSON', width: 104, height: 920, clothColor: '#dcb94f', inkColor: '#2a2110', fontFamily: 'sans-serif' },
  { title: 'Don Quixote', author: 'CERVANTES', width: 144, height: 950, clothColor: '#7b3a4c', inkColor: '#f6e9d8', fontFamily: 'serif' },
];
