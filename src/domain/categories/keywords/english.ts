import type {KeywordTable} from './keywordTable';

export const ENGLISH_KEYWORDS: KeywordTable = {
  suffixes: 's es',
  expense: {
    groceries: `grocer* supermarket- market- food bakery butcher- milk bread egg-
      cheese- butter yoghurt- yogurt- meat chicken beef pork ham bacon sausage- fish
      tuna salmon rice pasta spaghetti flour sugar salt honey jam cereal- oats
      fruit- vegetable- veg apple- banana- orange- lemon- tomato- potato- onion-
      carrot- juice- cola pepsi fanta beer wine- chocolate- biscuit- crisps chips
      snack- ketchup olive_oil mineral_water ice_cream nescafe nutella coffee_beans
      mozzarel* mortadel* avocado- kiwi- mushroom- lettuce cucumber- grapes
      strawberries beans nuts almonds`,
    housing: 'housing rent landlord mortgage apartment- plumber electrician',
    bills: `bill- utility utilities electricity heating internet broadband wifi
      phone_bill gas_bill phone_plan subscription- insurance`,
    eatingOut: `eating_out restaurant- cafe- caffe pub- pizzeria- bistro breakfast
      brunch lunch- dinner- takeaway- coffee- espres* cappuc* capuc* macchiato
      machiato americano latte- flat_white pizza- burger- hamburger-
      cheeseburger- kebab- sushi sandwich- cocktail- drinks beers glovo wolt`,
    car: `car cars fuel petrol gasoline gas_station diesel eurodiesel lpg adblue
      parking toll- tyre- tires mechanic garage carwash engine_oil oil_change`,
    transport: `transport bus- train- tram- metro taxi- cab uber ferry fare-`,
    health: `health doctor- dentist- dental pharmacy chemist medicine- medical
      hospital clinic prescription- optician physio* therapy gym vitamin*
      paracetamol ibuprofen brufen aspirin* panadol nurofen strepsils
      antibioti* probioti* bandage-`,
    household: `household cleaning cleaner- laundry detergent- soap- shampoo-
      toothpaste toothbrush- deodorant- bleach sponge- tissues nappies diapers
      toilet_paper paper_towels bin_bags shower_gel bulb- batteries furniture ikea
      ariel persil lenor domestos colgate nivea pampers fairy`,
    shopping: `shopping clothes clothing shoe- boots trainers sneakers jacket-
      coat- jeans trousers shirt- dress- socks laptop- headphones charger-
      electronics amazon zara`,
    fun: `fun cinema- movie- concert- theatre- festival- museum- game- bowling
      party hobby netflix spotify playstation`,
    travel: `travel trip- holiday- vacation- flight- plane airport hotel- hostel-
      airbnb luggage car_hire car_rental rent_a_car ryanair wizzair`,
    gifts: 'gift- present- birthday- wedding- flowers donation- charity',
    education: `education school tuition university course- lesson- tutor- books
      textbook- kindergarten`,
    taxes: 'tax- vat customs',
    debtPayments: 'debt- loan- instalment- installment-',
  },
  income: {
    salary: 'salary salaries wage- payroll paycheck- payday bonus- overtime',
    freelance: 'freelanc* invoice- client- project- consulting gig- upwork',
    investments: 'invest* dividend- interest stocks shares staking',
    rental: 'rental- rent tenant- lodger- airbnb',
    benefits: 'benefit- pension- allowance- scholarship- grant- unemployment',
    giftsReceived: 'gift- present- birthday- wedding-',
    sales: 'sale- sold selling ebay vinted',
  },
};
