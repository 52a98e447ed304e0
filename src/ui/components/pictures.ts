import type { Icon } from 'phosphor-react-native';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { BasketIcon } from 'phosphor-react-native/src/icons/Basket';
import { BedIcon } from 'phosphor-react-native/src/icons/Bed';
import { BicycleIcon } from 'phosphor-react-native/src/icons/Bicycle';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { BowlFoodIcon } from 'phosphor-react-native/src/icons/BowlFood';
import { BroomIcon } from 'phosphor-react-native/src/icons/Broom';
import { CakeIcon } from 'phosphor-react-native/src/icons/Cake';
import { CarIcon } from 'phosphor-react-native/src/icons/Car';
import { CarrotIcon } from 'phosphor-react-native/src/icons/Carrot';
import { CatIcon } from 'phosphor-react-native/src/icons/Cat';
import { ChatCircleDotsIcon } from 'phosphor-react-native/src/icons/ChatCircleDots';
import { CookieIcon } from 'phosphor-react-native/src/icons/Cookie';
import { CookingPotIcon } from 'phosphor-react-native/src/icons/CookingPot';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { DiceFiveIcon } from 'phosphor-react-native/src/icons/DiceFive';
import { DogIcon } from 'phosphor-react-native/src/icons/Dog';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { FishIcon } from 'phosphor-react-native/src/icons/Fish';
import { FlaskIcon } from 'phosphor-react-native/src/icons/Flask';
import { ForkKnifeIcon } from 'phosphor-react-native/src/icons/ForkKnife';
import { GameControllerIcon } from 'phosphor-react-native/src/icons/GameController';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { GlobeHemisphereWestIcon } from 'phosphor-react-native/src/icons/GlobeHemisphereWest';
import { HandSoapIcon } from 'phosphor-react-native/src/icons/HandSoap';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { IceCreamIcon } from 'phosphor-react-native/src/icons/IceCream';
import { LegoIcon } from 'phosphor-react-native/src/icons/Lego';
import { MathOperationsIcon } from 'phosphor-react-native/src/icons/MathOperations';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { MusicNotesIcon } from 'phosphor-react-native/src/icons/MusicNotes';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { PencilIcon } from 'phosphor-react-native/src/icons/Pencil';
import { PersonSimpleRunIcon } from 'phosphor-react-native/src/icons/PersonSimpleRun';
import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import { PizzaIcon } from 'phosphor-react-native/src/icons/Pizza';
import { PopcornIcon } from 'phosphor-react-native/src/icons/Popcorn';
import { PottedPlantIcon } from 'phosphor-react-native/src/icons/PottedPlant';
import { PuzzlePieceIcon } from 'phosphor-react-native/src/icons/PuzzlePiece';
import { RecycleIcon } from 'phosphor-react-native/src/icons/Recycle';
import { ShoppingCartIcon } from 'phosphor-react-native/src/icons/ShoppingCart';
import { ShowerIcon } from 'phosphor-react-native/src/icons/Shower';
import { SneakerIcon } from 'phosphor-react-native/src/icons/Sneaker';
import { SoccerBallIcon } from 'phosphor-react-native/src/icons/SoccerBall';
import { SprayBottleIcon } from 'phosphor-react-native/src/icons/SprayBottle';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { SwimmingPoolIcon } from 'phosphor-react-native/src/icons/SwimmingPool';
import { TelevisionIcon } from 'phosphor-react-native/src/icons/Television';
import { TentIcon } from 'phosphor-react-native/src/icons/Tent';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { ToothIcon } from 'phosphor-react-native/src/icons/Tooth';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { TreeIcon } from 'phosphor-react-native/src/icons/Tree';
import { TShirtIcon } from 'phosphor-react-native/src/icons/TShirt';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { WashingMachineIcon } from 'phosphor-react-native/src/icons/WashingMachine';

import type { ColourName, IconName } from '@/core/pictures';

/** How each stored icon name is drawn, and what a screen reader calls it. */
export const PICTURES: Record<IconName, { icon: Icon; tint: ColourName; label: string }> = {
  bed: { icon: BedIcon, tint: 'green', label: 'Bed' },
  tooth: { icon: ToothIcon, tint: 'blue', label: 'Tooth' },
  shower: { icon: ShowerIcon, tint: 'blue', label: 'Shower' },
  soap: { icon: HandSoapIcon, tint: 'purple', label: 'Soap' },
  shirt: { icon: TShirtIcon, tint: 'orange', label: 'Shirt' },
  shoe: { icon: SneakerIcon, tint: 'pink', label: 'Shoe' },
  sun: { icon: SunIcon, tint: 'yellow', label: 'Sun' },
  moon: { icon: MoonStarsIcon, tint: 'purple', label: 'Moon' },
  alarm: { icon: AlarmIcon, tint: 'orange', label: 'Alarm clock' },
  pill: { icon: PillIcon, tint: 'pink', label: 'Medicine' },
  broom: { icon: BroomIcon, tint: 'purple', label: 'Broom' },
  basket: { icon: BasketIcon, tint: 'yellow', label: 'Basket' },
  laundry: { icon: WashingMachineIcon, tint: 'blue', label: 'Washing machine' },
  trash: { icon: TrashIcon, tint: 'green', label: 'Bin' },
  recycle: { icon: RecycleIcon, tint: 'green', label: 'Recycling' },
  spray: { icon: SprayBottleIcon, tint: 'blue', label: 'Spray bottle' },
  toys: { icon: LegoIcon, tint: 'orange', label: 'Toys' },
  house: { icon: HouseIcon, tint: 'yellow', label: 'House' },
  cart: { icon: ShoppingCartIcon, tint: 'pink', label: 'Shopping' },
  car: { icon: CarIcon, tint: 'blue', label: 'Car' },
  cutlery: { icon: ForkKnifeIcon, tint: 'orange', label: 'Knife and fork' },
  bowl: { icon: BowlFoodIcon, tint: 'yellow', label: 'Bowl' },
  pot: { icon: CookingPotIcon, tint: 'pink', label: 'Cooking pot' },
  carrot: { icon: CarrotIcon, tint: 'orange', label: 'Carrot' },
  cookie: { icon: CookieIcon, tint: 'orange', label: 'Biscuit' },
  pizza: { icon: PizzaIcon, tint: 'yellow', label: 'Pizza' },
  iceCream: { icon: IceCreamIcon, tint: 'green', label: 'Ice cream' },
  popcorn: { icon: PopcornIcon, tint: 'purple', label: 'Popcorn' },
  cake: { icon: CakeIcon, tint: 'pink', label: 'Cake' },
  water: { icon: DropIcon, tint: 'blue', label: 'Water' },
  book: { icon: BookOpenIcon, tint: 'blue', label: 'Book' },
  books: { icon: BooksIcon, tint: 'purple', label: 'Bookshelf' },
  pencil: { icon: PencilIcon, tint: 'orange', label: 'Pencil' },
  backpack: { icon: BackpackIcon, tint: 'yellow', label: 'School bag' },
  maths: { icon: MathOperationsIcon, tint: 'green', label: 'Maths' },
  flask: { icon: FlaskIcon, tint: 'purple', label: 'Science' },
  globe: { icon: GlobeHemisphereWestIcon, tint: 'blue', label: 'Globe' },
  music: { icon: MusicNotesIcon, tint: 'pink', label: 'Music' },
  palette: { icon: PaletteIcon, tint: 'orange', label: 'Paints' },
  puzzle: { icon: PuzzlePieceIcon, tint: 'green', label: 'Puzzle' },
  dog: { icon: DogIcon, tint: 'orange', label: 'Dog' },
  cat: { icon: CatIcon, tint: 'yellow', label: 'Cat' },
  fish: { icon: FishIcon, tint: 'blue', label: 'Fish' },
  plant: { icon: PottedPlantIcon, tint: 'green', label: 'Plant' },
  tree: { icon: TreeIcon, tint: 'green', label: 'Tree' },
  bicycle: { icon: BicycleIcon, tint: 'blue', label: 'Bicycle' },
  ball: { icon: SoccerBallIcon, tint: 'purple', label: 'Ball' },
  run: { icon: PersonSimpleRunIcon, tint: 'pink', label: 'Running' },
  swim: { icon: SwimmingPoolIcon, tint: 'blue', label: 'Swimming' },
  tent: { icon: TentIcon, tint: 'yellow', label: 'Tent' },
  star: { icon: StarIcon, tint: 'yellow', label: 'Star' },
  heart: { icon: HeartIcon, tint: 'pink', label: 'Heart' },
  people: { icon: UsersThreeIcon, tint: 'green', label: 'People' },
  chat: { icon: ChatCircleDotsIcon, tint: 'blue', label: 'Talking' },
  gift: { icon: GiftIcon, tint: 'purple', label: 'Gift' },
  ticket: { icon: TicketIcon, tint: 'orange', label: 'Ticket' },
  dice: { icon: DiceFiveIcon, tint: 'green', label: 'Dice' },
  crown: { icon: CrownIcon, tint: 'yellow', label: 'Crown' },
  television: { icon: TelevisionIcon, tint: 'blue', label: 'Television' },
  game: { icon: GameControllerIcon, tint: 'purple', label: 'Game controller' },
};
