const list = (names: string) => names.trim().split(/\s*[,\n]\s*/);

/** A branch's code, city and area code, and the towns that it delivers to. */
export const BRANCH_SITES = `
  CHI, Chicago, 312, Cicero, Elk Grove Village, Joliet, Aurora, Hammond, Bedford Park
  MKE, Milwaukee, 414, Waukesha, Racine, West Allis, Kenosha, Sheboygan
  DET, Detroit, 313, Warren, Livonia, Dearborn, Sterling Heights, Romulus
  CLE, Cleveland, 216, Akron, Elyria, Mentor, Parma, Canton
  IND, Indianapolis, 317, Anderson, Kokomo
  MSP, Minneapolis, 612, St. Paul, Blaine
  TOL, Toledo, 419, Maumee, Findlay
  BUF, Buffalo, 716, Tonawanda, Lockport
  GRR, Grand Rapids, 616, Holland, Muskegon
  PIT, Pittsburgh, 412, McKeesport, Butler
  STL, St. Louis, 314, Granite City, O'Fallon
  CIN, Cincinnati, 513, Hamilton, Middletown
  GRB, Green Bay, 920, De Pere, Appleton
  CMH, Columbus, 614, Newark, Delaware
  FWA, Fort Wayne, 260, Auburn, Huntington
  DLH, Duluth, 218, Superior, Hibbing
  ERI, Erie, 814, Meadville, Corry
  DSM, Des Moines, 515, Ankeny, Pella
  LOU, Louisville, 502, New Albany, Shelbyville
  RFD, Rockford, 815, Belvidere, Beloit
  ROC, Rochester, 585, Batavia, Webster
  PIA, Peoria, 309, Morton, Pekin
  OMA, Omaha, 402, Council Bluffs, Fremont
  MCI, Kansas City, 816, Olathe, Independence`
  .trim()
  .split('\n')
  .map(list);

/** The two lists' lengths share no factor, so stepping through both at once repeats no full name for long. */
export const FIRST_NAMES = list(`
  Dana, Marcus, Priya, Tom, José, Karen, Luis, Siobhan, Wei, Andre, Mary-Katherine, Greg, Renée, Omar, Heather, Victor,
  Nina, Carl, Tamika, Pete, Ingrid, Sam, Yolanda`);
export const LAST_NAMES = list(`
  Kowalski, Bell, Raman, O'Connell, Peña, Lindqvist, Ortega, Doyle, Zhang, Whitfield, Vandenberg-Castellanos, Novak,
  Dubois, Haddad, Schultz, Marchetti, Petrov, Jensen, Brooks, Sorensen, Okafor, Tanaka, Reyes, Gallagher, Weiss`);

/** Accents, apostrophes and lengths that every screen and search has to cope with. They go to large accounts. */
export const AWKWARD_CUSTOMER_NAMES = [
  "O'Brien Steel",
  'Müller Stahl',
  'Consolidated Great Lakes Agricultural & Construction Equipment Manufacturing Company, Inc.',
  'Peña & Sons Welding',
  "D'Angelo Ornamental Iron",
  'Métallerie Côté',
  'Wojciechowski-Vanderhoeven Precision Sheet Metal Fabricators of Greater Lake County LLC',
  '3-D Laser & Form',
];

export const CUSTOMER_STEMS = list(`
  Acme, Allied, Anchor, Apex, Arrow, Atlas, Badger, Baker, Bayside, Beacon, Becker, Bergstrom, Blackhawk, Bluewater,
  Bolt, Brandt, Buckeye, Burnham, Calder, Cardinal, Carver, Cedar, Central, Chandler, Cobalt, Cooper, Cornerstone,
  Crescent, Crown, Dalton, Delta, Diamond, Dietrich, Dunmore, Eagle, Eastgate, Elmwood, Erickson, Fairmont, Falcon,
  Fischer, Five Points, Forge, Fox River, Frontier, Fulton, Garrison, Gateway, Granite, Great Plains, Griffin, Hansen,
  Harbor, Hartwell, Hawthorne, Heartland, Heritage, Highland, Hoffman, Horizon, Huron, Ironwood, Jansen, Keller,
  Kessler, Keystone, Kinzie, Kramer, Lakeland, Larkin, Liberty, Lincoln, Lombardi, Maple, Marquette, McAllister,
  Mercer, Meridian, Metro, Midland, Monarch, Morrow, Nelson, Northstar, Novotny, Oakridge, Olson, Orion, Paragon,
  Parkside, Patriot, Pinnacle, Pioneer, Portage, Prairie, Pulaski, Quincy, Redline, Reliance, Ridgeway, Riverbend,
  Rockwell, Sauk Valley, Schaefer, Sentinel, Sheridan, Sterling, Stoddard, Summit, Superior, Tanner, Thornton, Titan,
  Tri-County, Trident, Union, Valley, Vanguard, Vogel, Wabash, Walden, Westfield, Whitaker, Wolverine, Yoder, Zeller,
  Zenith`);

export const CUSTOMER_TRADES = list(`
  Fabricating, Machine Works, Manufacturing, Metal Products, Welding, Tool & Die, Stamping, Trailer, Iron Works,
  Conveyor, Tank & Boiler, Steel Erectors, Sheet Metal, Equipment, Truck Body, Precision, Hydraulics, Industries,
  Enclosures, Rack Systems, Food Equipment, Marine, Railcar Repair, Crane & Hoist, Mechanical, Laser Cutting, Gear,
  Implement, Stair & Rail, Automation, Millwrights`);

export const LEGAL_FORMS = ['', 'Inc.', 'Co.', '', 'LLC', 'Corp.', ''];
