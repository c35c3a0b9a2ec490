// The built-in presets. The first preset of each projectType is the default for that type.
import accessibleBathroom from './accessible-bathroom.json' with { type: 'json' };
import addition from './addition.json' with { type: 'json' };
import adu from './adu.json' with { type: 'json' };
import atticDormer from './attic-dormer.json' with { type: 'json' };
import basement from './basement.json' with { type: 'json' };
import basementBathroom from './basement-bathroom.json' with { type: 'json' };
import basementWaterproofing from './basement-waterproofing.json' with { type: 'json' };
import bathroom from './bathroom.json' with { type: 'json' };
import bathroomRefresh from './bathroom-refresh.json' with { type: 'json' };
import cabinetPainting from './cabinet-painting.json' with { type: 'json' };
import carpet from './carpet.json' with { type: 'json' };
import deck from './deck.json' with { type: 'json' };
import deckResurfacing from './deck-resurfacing.json' with { type: 'json' };
import design from './design.json' with { type: 'json' };
import detachedGarage from './detached-garage.json' with { type: 'json' };
import egressWindow from './egress-window.json' with { type: 'json' };
import entryDoor from './entry-door.json' with { type: 'json' };
import exteriorRepaint from './exterior-repaint.json' with { type: 'json' };
import fence from './fence.json' with { type: 'json' };
import fireplaceMakeover from './fireplace-makeover.json' with { type: 'json' };
import flatRoof from './flat-roof.json' with { type: 'json' };
import flooring from './flooring.json' with { type: 'json' };
import fullFrameWindows from './full-frame-windows.json' with { type: 'json' };
import fullHouse from './full-house.json' with { type: 'json' };
import fullHouseGut from './full-house-gut.json' with { type: 'json' };
import garage from './garage.json' with { type: 'json' };
import garageConversion from './garage-conversion.json' with { type: 'json' };
import garageDoor from './garage-door.json' with { type: 'json' };
import gutters from './gutters.json' with { type: 'json' };
import hardwoodFlooring from './hardwood-flooring.json' with { type: 'json' };
import hardwoodRefinishing from './hardwood-refinishing.json' with { type: 'json' };
import interiorDoors from './interior-doors.json' with { type: 'json' };
import kitchen from './kitchen.json' with { type: 'json' };
import kitchenCountertops from './kitchen-countertops.json' with { type: 'json' };
import kitchenNewLayout from './kitchen-new-layout.json' with { type: 'json' };
import kitchenReface from './kitchen-reface.json' with { type: 'json' };
import kitchenWallRemoval from './kitchen-wall-removal.json' with { type: 'json' };
import laundryRoom from './laundry-room.json' with { type: 'json' };
import metalRoof from './metal-roof.json' with { type: 'json' };
import painting from './painting.json' with { type: 'json' };
import patioDoor from './patio-door.json' with { type: 'json' };
import permitDrawings from './permit-drawings.json' with { type: 'json' };
import powderRoom from './powder-room.json' with { type: 'json' };
import primaryBathroom from './primary-bathroom.json' with { type: 'json' };
import primarySuiteAddition from './primary-suite-addition.json' with { type: 'json' };
import roofing from './roofing.json' with { type: 'json' };
import showerPanels from './shower-panels.json' with { type: 'json' };
import siding from './siding.json' with { type: 'json' };
import stuccoRefinish from './stucco-refinish.json' with { type: 'json' };
import tileFloor from './tile-floor.json' with { type: 'json' };
import tubToShower from './tub-to-shower.json' with { type: 'json' };
import waterDamageRepair from './water-damage-repair.json' with { type: 'json' };
import windows from './windows.json' with { type: 'json' };

export const BUILT_IN_PRESETS = [
  kitchen,
  kitchenNewLayout,
  kitchenReface,
  kitchenCountertops,
  kitchenWallRemoval,
  bathroom,
  primaryBathroom,
  tubToShower,
  showerPanels,
  powderRoom,
  bathroomRefresh,
  accessibleBathroom,
  fullHouse,
  fullHouseGut,
  garage,
  detachedGarage,
  garageDoor,
  addition,
  primarySuiteAddition,
  atticDormer,
  adu,
  garageConversion,
  design,
  permitDrawings,
  interiorDoors,
  entryDoor,
  patioDoor,
  windows,
  fullFrameWindows,
  flooring,
  hardwoodFlooring,
  hardwoodRefinishing,
  carpet,
  tileFloor,
  painting,
  exteriorRepaint,
  cabinetPainting,
  basement,
  basementBathroom,
  basementWaterproofing,
  egressWindow,
  roofing,
  metalRoof,
  flatRoof,
  siding,
  stuccoRefinish,
  gutters,
  deck,
  deckResurfacing,
  fence,
  laundryRoom,
  waterDamageRepair,
  fireplaceMakeover,
];
