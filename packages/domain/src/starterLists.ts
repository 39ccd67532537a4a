interface StarterTask {
  section: string;
  text: string;
  instruction?: string;
  photoRequired?: boolean;
}

const room = (section: string, tasks: (string | Omit<StarterTask, 'section'>)[]): StarterTask[] =>
  tasks.map((task) => ({ section, ...(typeof task === 'string' ? { text: task } : task) }));

const [FIRST_STEP, LAST_STEP] = ['On arrival', 'Before you leave'];

/** False for the starter list's headings that name a step of the job. */
export const isPlace = (section: string) => section !== FIRST_STEP && section !== LAST_STEP;

/** What a host can begin with, in the order that the work is done: laundry first, locking up last. */
export const starterLists = {
  turnover: [
    ...room(FIRST_STEP, [
      { text: 'Walk through and look for damage', instruction: 'Report it with photos before you clean.' },
      { text: 'Collect anything left behind', instruction: 'Check drawers, sockets and under the beds.' },
      'Strip the beds and start the laundry',
    ]),
    ...room('Kitchen', [
      'Wash and put away the dishes',
      'Empty and wipe the fridge',
      'Clean the stove, oven and microwave',
      'Empty and rinse the coffee maker',
      'Restock coffee, dish soap and paper towels',
      { text: 'Wipe the counters and sink', photoRequired: true },
    ]),
    ...room('Bathroom', [
      'Clean the toilet',
      { text: 'Scrub the shower and tub', instruction: 'Clear any hair from the drain.' },
      'Restock toilet paper, soap and shampoo',
      'Set out fresh towels',
      { text: 'Clean the sink and mirror', photoRequired: true },
    ]),
    ...room('Bedroom', [
      'Check the mattress and pillows for stains',
      'Dust the nightstands and lamps',
      { text: 'Make the beds with fresh linen', photoRequired: true },
    ]),
    ...room('Living room', [
      'Dust and wipe surfaces, switches and remotes',
      'Test the lights, TV and WiFi',
      { text: 'Straighten the sofa and cushions', photoRequired: true },
    ]),
    ...room(LAST_STEP, [
      'Vacuum and mop all floors',
      'Take out the trash and recycling',
      'Check the smoke and carbon monoxide alarms',
      'Set the thermostat',
      'Close the windows and lock the doors',
    ]),
  ],
  checkout: room('', [
    'Load and start the dishwasher',
    'Leave used towels in the bathroom',
    'Take out the trash',
    'Check for chargers and other belongings',
    'Turn off the lights and close the windows',
    'Lock the door',
  ]),
};
