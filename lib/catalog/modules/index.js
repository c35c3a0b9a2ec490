// The built-in trade modules, in construction order.
import abatement from './abatement.json' with { type: 'json' };
import accessibility from './accessibility.json' with { type: 'json' };
import appliances from './appliances.json' with { type: 'json' };
import bathAccessories from './bath-accessories.json' with { type: 'json' };
import cabinets from './cabinets.json' with { type: 'json' };
import closets from './closets.json' with { type: 'json' };
import concreteAndFoundation from './concrete-and-foundation.json' with { type: 'json' };
import countertop from './countertop.json' with { type: 'json' };
import decksAndFences from './decks-and-fences.json' with { type: 'json' };
import demolition from './demolition.json' with { type: 'json' };
import designAndEngineering from './design-and-engineering.json' with { type: 'json' };
import doors from './doors.json' with { type: 'json' };
import drywall from './drywall.json' with { type: 'json' };
import electrical from './electrical.json' with { type: 'json' };
import finishCarpentry from './finish-carpentry.json' with { type: 'json' };
import flooring from './flooring.json' with { type: 'json' };
import framing from './framing.json' with { type: 'json' };
import garageDoors from './garage-doors.json' with { type: 'json' };
import generalConditions from './general-conditions.json' with { type: 'json' };
import glassAndMirrors from './glass-and-mirrors.json' with { type: 'json' };
import gutters from './gutters.json' with { type: 'json' };
import hvac from './hvac.json' with { type: 'json' };
import insulation from './insulation.json' with { type: 'json' };
import lowVoltage from './low-voltage.json' with { type: 'json' };
import masonryAndFireplaces from './masonry-and-fireplaces.json' with { type: 'json' };
import painting from './painting.json' with { type: 'json' };
import permits from './permits.json' with { type: 'json' };
import plumbing from './plumbing.json' with { type: 'json' };
import roofing from './roofing.json' with { type: 'json' };
import sidingAndStucco from './siding-and-stucco.json' with { type: 'json' };
import sitework from './sitework.json' with { type: 'json' };
import stairsAndRailings from './stairs-and-railings.json' with { type: 'json' };
import tileAndStone from './tile-and-stone.json' with { type: 'json' };
import wallFinishes from './wall-finishes.json' with { type: 'json' };
import waterproofing from './waterproofing.json' with { type: 'json' };
import wetWalls from './wet-walls.json' with { type: 'json' };
import windows from './windows.json' with { type: 'json' };

export const BUILT_IN_MODULES = [
  designAndEngineering,
  permits,
  generalConditions,
  abatement,
  demolition,
  sitework,
  concreteAndFoundation,
  waterproofing,
  masonryAndFireplaces,
  framing,
  roofing,
  gutters,
  windows,
  doors,
  garageDoors,
  sidingAndStucco,
  plumbing,
  hvac,
  electrical,
  lowVoltage,
  insulation,
  drywall,
  wetWalls,
  cabinets,
  countertop,
  tileAndStone,
  finishCarpentry,
  stairsAndRailings,
  closets,
  painting,
  wallFinishes,
  flooring,
  glassAndMirrors,
  bathAccessories,
  appliances,
  accessibility,
  decksAndFences,
];
