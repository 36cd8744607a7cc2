import animals from './animals.json';
import body from './body.json';
import events from './events.json';
import food from './food.json';
import home from './home.json';
import nature from './nature.json';
import people from './people.json';
import plants from './plants.json';
import spirits from './spirits.json';
import things from './things.json';
import travel from './travel.json';

/** The dictionary by category, in the order that readers browse it. */
export const DREAMS = {
  people,
  body,
  events,
  animals,
  nature,
  plants,
  food,
  things,
  home,
  travel,
  spirits,
};
