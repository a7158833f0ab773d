export const DRIVE_TOPICS_EN = {
  chain: {
    title: 'Chain',
    summary:
      'For geared motorcycles. Check, clean and lubricate the chain every 500 to 1,000 km, and after riding through heavy rain.',
    warningSigns: [
      'The chain rattles or slaps its guard',
      'The motorcycle jerks as you open the throttle',
      'Links are rusty or stiff, or sprocket teeth are hooked',
    ],
    tools: [
      'Chain cleaner',
      'Chain lubricant',
      'Soft brush and a rag',
      'Ruler',
      'Spanners for the axle and adjusters',
    ],
    steps: [
      'Switch off the engine, select neutral and use the centre stand.',
      'Turn the wheel by hand, brush the chain with cleaner and wipe it dry.',
      'Move the lower run up and down midway between the sprockets. The slack is often 20 to 30 mm. Measure it in several places.',
      'To adjust it, loosen the axle nut and turn both adjusters equally, so that their marks match on both sides.',
      'Tighten the axle nut to the torque in your manual. Check the slack and the rear brake’s free play again.',
      'Lubricate the inside of the chain for one full turn, and wipe off the excess.',
    ],
    safety:
      'Never clean or lubricate a chain with the engine running. It can pull your fingers into the sprocket.',
    workshop:
      'Go if the adjusters are at their limit, the slack varies a lot, or the teeth are sharp. The chain and both sprockets are replaced together.',
  },
  cvt_belt: {
    title: 'CVT belt',
    summary:
      'For automatic scooters. The interval above is for inspection. Have the belt replaced every 24,000 km or 2 years even if it looks sound, because a broken belt leaves you without drive.',
    warningSigns: [
      'The scooter shudders as it pulls away',
      'The left side squeals or rattles',
      'The engine revs but the scooter is slow',
    ],
    tools: ['8 mm socket', 'Cross-head screwdriver', 'Vernier calliper', 'Dry brush', 'Dust mask'],
    steps: [
      'Let the engine cool, take out the key and use the centre stand.',
      'Undo the CVT cover on the left. The bolts differ in length, so note where each belongs.',
      'Wearing the mask, brush the dust out of the cover and the case.',
      'Turn the rear pulley slowly. Look for cracks between the belt’s teeth, frayed edges and shiny sides.',
      'Measure the belt’s width and compare it with the service limit for your model.',
      'Check that the case is free of oil, then refit the cover and tighten its bolts crosswise.',
    ],
    safety:
      'Never start the engine with the cover off. Keep your fingers out from between belt and pulley. Never let grease get on either.',
    workshop:
      'Go to have the belt or rollers replaced, which takes a pulley holder and a torque wrench, and at once if you find cracks or oil.',
  },
  gear_oil: {
    title: 'Gear oil',
    summary:
      'For automatic scooters. The gears at the rear wheel have a little oil of their own, separate from the engine’s. Change it after riding through a flood, too.',
    warningSigns: [
      'The rear wheel whines or hums',
      'Oil seeps out near the rear hub',
      'The drained oil is milky or glitters',
    ],
    tools: [
      'Gear oil as in your manual',
      'Ring spanner, often 10 or 12 mm',
      'New washers',
      'Drain pan',
      'Gloves and a rag',
    ],
    steps: [
      'After a short ride, switch off and use the centre stand on level ground.',
      'Find the filler and drain bolts at the back of the CVT case, near the rear axle.',
      'Put the pan underneath. Remove the filler bolt first, then the drain bolt.',
      'Turn the rear wheel by hand until no more oil comes out, then refit the drain bolt with a new washer.',
      'Squeeze in the amount your manual gives, often 100 to 150 ml.',
      'Refit the filler bolt, wipe the case, and look for leaks after your next ride.',
    ],
    safety:
      'Oil on the rear tyre or brake can cause a crash. Wash any spill off the tyre with soap before you ride.',
    workshop:
      'Go if the whine remains with new oil, you find metal chips, or oil leaks into the CVT case or the brake drum.',
  },
};
