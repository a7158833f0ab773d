export const ENGINE_TOPICS_EN = {
  oil: {
    title: 'Oil',
    summary:
      'Engine oil lubricates, cools and cleans. A small engine holds a litre or less, so check the level weekly, and change it sooner if you ride in heavy traffic every day.',
    warningSigns: [
      'The level is below the dipstick’s lower mark',
      'The oil is thick and black, or milky',
      'The engine is louder or hotter than usual',
    ],
    tools: [
      'Oil of the grade in your manual',
      'Ring spanner, often 12 or 17 mm',
      'New drain washer',
      'Drain pan',
      'Funnel',
      'Gloves and a rag',
    ],
    steps: [
      'Check the bottle: automatic scooters take JASO MB oil, and geared motorcycles JASO MA.',
      'Let the engine idle for three minutes outdoors, switch it off and use the centre stand on level ground.',
      'Put the pan under the engine. Remove the filler cap, then the drain bolt, and let all the oil run out.',
      'Fit the new washer. Start the bolt by hand, then tighten it to the torque in your manual.',
      'Pour in the amount your manual gives, often 0.65 to 1 litre, and close the cap.',
      'Idle for a few minutes, switch off and wait two more. Check the level with the dipstick resting in its hole, not screwed in, and look for drips.',
    ],
    safety:
      'The oil and the exhaust can burn you. Wear gloves, and take used oil to a workshop in a closed bottle. Never pour it down a drain.',
    workshop:
      'Go if the oil is milky or has metal flakes, the exhaust smokes blue-white, the level keeps dropping, or the drain bolt won’t tighten.',
  },
  spark_plug: {
    title: 'Spark plug',
    summary:
      'The spark plug lights the fuel. Look at it halfway through the interval, and replace a standard plug at the end of it. Iridium plugs last longer.',
    warningSigns: [
      'The engine is hard to start in the morning',
      'It idles unevenly or stutters when you accelerate',
      'It uses more fuel than usual',
    ],
    tools: [
      'Plug of the type in your manual',
      'Plug spanner, often 16 mm',
      'Feeler gauge',
      'Screwdriver',
      'Small brush',
    ],
    steps: [
      'With the engine cold, open the inspection cover. On a scooter it is usually below the front of the seat.',
      'Pull off the plug cap by the cap, not the lead. Brush away the dirt around the plug, then unscrew it.',
      'Look at the tip. Light brown is healthy. Replace the plug if it is cracked, sooty or worn round.',
      'Measure the gap and compare it with your manual, often 0.6 to 0.9 mm.',
      'Screw the plug in by hand until it seats. Tighten it as its box says: usually half a turn if new, an eighth if reused.',
      'Press the cap on firmly, close the cover and start the engine.',
    ],
    safety:
      'Work on a cold engine with the ignition off. The plug lead carries thousands of volts while the engine turns.',
    workshop:
      'Go if the plug is oily or blistered white, won’t turn in easily by hand, or a new plug doesn’t stop the stutter.',
  },
  air_filter: {
    title: 'Air filter',
    summary:
      'The filter keeps dust out of the engine. Look at it at each oil change, and replace it sooner if your roads are dusty or after volcanic ash has fallen.',
    warningSigns: [
      'Acceleration feels weak',
      'The engine uses more fuel or smokes black',
      'The filter is dark, damp or torn',
    ],
    tools: ['Filter for your model', 'Cross-head screwdriver', 'Clean rag'],
    steps: [
      'Find the air box. On a scooter it sits above the CVT cover, on the left.',
      'Undo the screws, lift off the cover and note which way the filter faces.',
      'Replace a dirty oiled-paper filter: washing it or blowing it out ruins it. Only a foam filter can be washed, dried and oiled again.',
      'Wipe the inside of the box, and empty the clear drain tube below it.',
      'Fit the filter, check that the rubber seal lies flat, and tighten the screws evenly.',
    ],
    safety: 'Never run the engine without its filter, and never clean one with petrol, which can catch fire.',
    workshop:
      'Go if there is a lot of oil in the box. If you find water after a flood, push the motorcycle there without starting it.',
  },
};
