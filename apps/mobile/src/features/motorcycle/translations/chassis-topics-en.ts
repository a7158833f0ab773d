export const CHASSIS_TOPICS_EN = {
  tyres: {
    title: 'Tyres',
    summary:
      'Soft or worn tyres slide on wet roads and waste fuel. Check the pressure every week, and do this full check at each interval.',
    warningSigns: [
      'The steering feels heavy or wobbly',
      'The tread is level with the wear bars',
      'There are cracks, bulges or a nail',
    ],
    tools: ['Pressure gauge', 'Pump', 'Torch', 'Soapy water'],
    steps: [
      'Check before riding, while the tyres are cold.',
      'Read the pressures on the motorcycle’s label or in your manual. Many scooters use 29 psi in front and 33 psi behind.',
      'Press the gauge squarely onto each valve, and add or release air.',
      'Turn each wheel slowly and look for nails, cuts and cracks.',
      'Follow the triangle or TWI mark on the sidewall to a wear bar in the groove. Replace the tyre when the tread reaches it.',
      'Wet the valves with soapy water, where bubbles mean a leak, then refit the caps.',
    ],
    safety:
      'Don’t ride on a tyre that is flat, bulges or shows its cords. Leave a nail in a tubeless tyre until you reach a repairer.',
    workshop:
      'Go for a puncture, a new tyre, a bent rim, or a wobble at the right pressure. Have tyres older than five years inspected.',
  },
  brakes: {
    title: 'Brakes',
    summary:
      'Brakes wear so gradually that it is easy to miss. Try both before every ride, and have the brake fluid replaced every two years.',
    warningSigns: [
      'Braking squeals or grinds',
      'The lever feels spongy or comes close to the grip',
      'It takes longer to stop',
    ],
    tools: ['Torch', 'Ruler', 'Spanner for the adjusting nut', 'Clean rag'],
    steps: [
      'Use the centre stand on level ground and let the brakes cool.',
      'Shine the torch into the disc brake’s calliper. Both pads need replacing when either is worn to its wear groove.',
      'With the reservoir level, check that the fluid is above the LOWER mark and that the hose is dry.',
      'On a drum brake, measure the free play: often 10 to 20 mm at a lever’s tip, or 20 to 30 mm at a pedal. Set it with the nut at the wheel.',
      'Apply the drum brake fully. If its arrow reaches the mark on the hub, the shoes are worn out.',
      'Check that both wheels spin freely and the brake light works, then test at walking pace.',
    ],
    safety:
      'Keep oil and polish off discs and pads. Don’t blow out brake dust, and don’t ride if either brake feels weak.',
    workshop:
      'Go for new pads, shoes or fluid. Go at once if the lever is spongy, the fluid is low or leaking, or the disc is deeply scored.',
  },
  battery: {
    title: 'Battery',
    summary:
      'The battery runs the starter and the fuel injection, and usually lasts about two years. Before a long holiday, disconnect its negative lead.',
    warningSigns: [
      'The starter turns slowly or only clicks',
      'The horn is weak or the lights are dim',
      'The terminals have a white or green crust',
    ],
    tools: ['Multimeter', 'Screwdriver', '10 mm spanner', 'Wire brush', 'Gloves and eye protection'],
    steps: [
      'Switch off the ignition and open the battery cover, often in the floorboard or under the seat.',
      'After an hour’s rest, measure DC volts across the terminals. From 12.6 V it is well charged, and below 12.4 V it needs charging.',
      'To clean the terminals, disconnect the negative (−) lead first, then the positive (+).',
      'Brush the terminals and the ends of the leads until they are bright.',
      'Connect the positive (+) lead first, then the negative (−), and tighten both.',
      'Start the engine outdoors and measure again. About 13.5 to 14.8 V shows that it is charging.',
    ],
    safety:
      'A battery holds acid and gives off explosive gas. Keep flames away, and never let a tool touch both terminals.',
    workshop:
      'Go if the case is swollen or leaking, the battery goes flat again within days, or the charging voltage is out of range.',
  },
};
