import coverDusk from '../../../assets/sample/cover-dusk.jpg';
import coverForest from '../../../assets/sample/cover-forest.jpg';
import emblemArmy from '../../../assets/sample/emblem-army.jpg';
import emblemGuild from '../../../assets/sample/emblem-guild.jpg';
import emblemNation from '../../../assets/sample/emblem-nation.jpg';
import itemBook from '../../../assets/sample/item-book.jpg';
import itemGem from '../../../assets/sample/item-gem.jpg';
import itemSword from '../../../assets/sample/item-sword.jpg';
import mapMeres from '../../../assets/sample/map-meres.jpg';
import map from '../../../assets/sample/map.jpg';
import portrait01 from '../../../assets/sample/portrait-01.jpg';
import portrait02 from '../../../assets/sample/portrait-02.jpg';
import portrait03 from '../../../assets/sample/portrait-03.jpg';
import portrait04 from '../../../assets/sample/portrait-04.jpg';
import portrait05 from '../../../assets/sample/portrait-05.jpg';
import portrait06 from '../../../assets/sample/portrait-06.jpg';
import portrait07 from '../../../assets/sample/portrait-07.jpg';
import portrait08 from '../../../assets/sample/portrait-08.jpg';
import portrait09 from '../../../assets/sample/portrait-09.jpg';
import portrait10 from '../../../assets/sample/portrait-10.jpg';
import portrait11 from '../../../assets/sample/portrait-11.jpg';
import portrait12 from '../../../assets/sample/portrait-12.jpg';

/** The bundled asset for each image path in sampleWorld.json. */
export const SAMPLE_IMAGES: Record<string, number> = {
  'cover-dusk.jpg': coverDusk,
  'cover-forest.jpg': coverForest,
  'emblem-army.jpg': emblemArmy,
  'emblem-guild.jpg': emblemGuild,
  'emblem-nation.jpg': emblemNation,
  'item-book.jpg': itemBook,
  'item-gem.jpg': itemGem,
  'item-sword.jpg': itemSword,
  'map-meres.jpg': mapMeres,
  'map.jpg': map,
  'portrait-01.jpg': portrait01,
  'portrait-02.jpg': portrait02,
  'portrait-03.jpg': portrait03,
  'portrait-04.jpg': portrait04,
  'portrait-05.jpg': portrait05,
  'portrait-06.jpg': portrait06,
  'portrait-07.jpg': portrait07,
  'portrait-08.jpg': portrait08,
  'portrait-09.jpg': portrait09,
  'portrait-10.jpg': portrait10,
  'portrait-11.jpg': portrait11,
  'portrait-12.jpg': portrait12,
};
