# Motorcycles and scooters. Prices are as new.

categories:
  motorcycles:
    facts:
      color: (red|black|blue|white|green|gray|orange|black)
      condition: (excellent|excellent|good|good|good|fair)
      milesAYear: 500..3200
    titles:
      - <year> <make> <name>
      - <year> <make> <name>, <shortMiles> miles
      - <make> <name>
      - <make> <name>, <color>
      - <year> <make> <name>, (title in hand|clean title|just serviced)
      - <year> <make> <name> (OBO|for sale or trade|with extras)
      - <make> <name> (<year>)
      - <color> <year> <make> <name>
      - <year> <make> <name> - <condition> condition
    outlines:
      - item, moto miles, moto work, moto <condition> / (moto reason|reason), moto terms, (meet|)
      - moto <condition>, item, moto work, moto extras / moto miles, moto terms, (terms|)
      - moto work, moto miles, item, moto <condition> / moto extras, moto reason / meet, moto terms
      - item, item, moto miles / moto <condition>, moto work, (moto extras|) / moto terms, terms
      - moto miles, item, moto work, moto reason, meet, terms
    items:
      - name: CB500F
        price: 6800
        picture: motorcycle
        facts: { make: Honda, engineCc: 471, year: 2013..2023 }
        says:
          - Light, forgiving and gets 58..68 mpg.
          - Carried me through 2..4 years of commuting without a hiccup.
      - name: Rebel 300
        price: 5000
        picture: motorcycle
        facts: { make: Honda, engineCc: 286, year: 2017..2024 }
        says:
          - A good first bike with a (very |)low seat.
          - I'm 5'1..4" and can put both feet down.
      - name: Africa Twin
        price: 15500
        picture: motorcycle
        facts: { make: Honda, engineCc: 1084, year: 2020..2024 }
        says:
          - Cruise control, heated grips and (crash bars|a center stand).
          - Has seen (two|three) gravel roads and a lot of highway.
      - name: Grom
        price: 3700
        picture: motorcycle
        facts: { make: Honda, engineCc: 124, year: 2015..2024 }
        says:
          - The most fun you can have at 35..45 mph.
          - Lived on the back of our (camper|van).
      - name: CB750 Four
        price: 26000
        picture: motorcycle
        facts:
          make: Honda
          engineCc: 736
          year: 1971..1978
          milesAYear: 300..800
        says:
          - Original (paint|pipes) and matching numbers.
          - Carbs synced, (electronic ignition|new points), starts first kick.
      - name: MT-07
        price: 8400
        picture: motorcycle
        facts: { make: Yamaha, engineCc: 689, year: 2018..2024 }
        says:
          - Torque everywhere and (weighs nothing|easy in traffic).
          - (Akrapovic|Yoshimura) exhaust, stock pipe included.
      - name: YZF-R3
        price: 5600
        picture: motorcycle
        facts: { make: Yamaha, engineCc: 321, year: 2015..2023 }
        says:
          - Never (raced|tracked), frame sliders since day one.
          - Learned on it and ready for something bigger.
      - name: Ténéré 700
        price: 11000
        picture: motorcycle
        facts: { make: Yamaha, engineCc: 689, year: 2021..2024 }
        says:
          - Rally seat, skid plate and (hand guards|soft luggage).
          - Resprung for a (180|200|220) lb rider.
      - name: KLR650
        price: 7200
        picture: motorcycle
        facts: { make: Kawasaki, engineCc: 651, year: 2008..2022 }
        says:
          - Panniers and crash bars on, ready for a long trip.
          - Balancer tensioner already (done|upgraded).
      - name: Ninja 400 ABS
        price: 5900
        picture: motorcycle
        facts: { make: Kawasaki, engineCc: 399, year: 2018..2023 }
        says:
          - All stock (apart from|except) (a tail tidy|shorty levers).
          - Cheap to insure and quick enough for the freeway.
      - name: Z900RS
        price: 12000
        picture: motorcycle
        facts: { make: Kawasaki, engineCc: 948, year: 2018..2024 }
        says:
          - Seventies looks, modern brakes.
          - Somebody asks about it at every (gas stop|red light).
      - name: SV650
        price: 7600
        picture: motorcycle
        facts: { make: Suzuki, engineCc: 645, year: 2005..2022 }
        says:
          - The V-twin everyone tells you to buy, and they're right.
          - (Stiffer fork springs|Steel brake lines) and bar-end mirrors.
      - name: DR-Z400SM
        price: 8200
        picture: motorcycle
        facts: { make: Suzuki, engineCc: 398, year: 2009..2023 }
        says:
          - Jetted, with the airbox opened up.
          - Comes with a second set of wheels for dirt.
      - name: GS750 café racer
        price: 17000
        picture: motorcycle
        facts:
          make: Suzuki
          engineCc: 748
          year: 1977..1979
          milesAYear: 300..800
        says:
          - Built over (two|three) winters, rewired from scratch.
          - Clip-ons, pod filters and a hand-stitched seat.
      - name: R1250GS Adventure
        price: 24000
        picture: motorcycle
        facts: { make: BMW, engineCc: 1254, year: 2019..2023 }
        says:
          - All three aluminum cases, keyed alike.
          - Dealer serviced, with every stamp in the book.
      - name: R nineT
        price: 16000
        picture: motorcycle
        facts: { make: BMW, engineCc: 1170, year: 2014..2022 }
        says:
          - Spoked wheels and shaft drive, so no chain to oil.
          - Both the solo hump and the passenger seat included.
      - name: Monster 821
        price: 12500
        picture: motorcycle
        facts: { make: Ducati, engineCc: 821, year: 2015..2020 }
        says:
          - Belts and valves done (last spring|in the fall), invoice in hand.
          - Termignoni pipes. The neighbors will know you're home.
      - name: Bonneville T120
        price: 13000
        picture: motorcycle
        facts: { make: Triumph, engineCc: 1200, year: 2016..2023 }
        says:
          - Waxed canvas panniers and a small flyscreen.
          - Comfortable two-up (all day|for a weekend away).
      - name: Street Triple R
        price: 11500
        picture: motorcycle
        facts: { make: Triumph, engineCc: 765, year: 2018..2023 }
        says:
          - Quickshifter, and that three-cylinder howl.
          - Suspension set up by a (race|proper) shop.
      - name: Sportster 883
        price: 10000
        picture: motorcycle
        facts: { make: Harley-Davidson, engineCc: 883, year: 2006..2021 }
        says:
          - Forward controls and (Vance & Hines pipes|mini apes).
          - Sunday rides only, never in the rain.
      - name: Road King
        price: 22000
        picture: motorcycle
        facts: { make: Harley-Davidson, engineCc: 1746, year: 2017..2022 }
        says:
          - Detachable windshield and backrest, locking bags.
          - Stage 1 kit fitted by the dealer.
      - name: Scout Bobber
        price: 13000
        picture: motorcycle
        facts: { make: Indian, engineCc: 1133, year: 2018..2024 }
        says:
          - Better rear shocks, which it badly needed.
          - Low, (loud|long) and quicker than it looks.
      - name: 390 Duke
        price: 5700
        picture: motorcycle
        facts: { make: KTM, engineCc: 373, year: 2017..2023 }
        says:
          - A riot on a twisty road.
          - Color dash, switchable ABS, both keys.
      - name: V7 Stone
        price: 9300
        picture: motorcycle
        facts: { make: Moto Guzzi, engineCc: 744, year: 2014..2020 }
        says:
          - Simple enough to service on the sidewalk.
          - Big tank, well over 200 miles between fills.
      - name: Himalayan
        price: 5300
        picture: motorcycle
        facts: { make: Royal Enfield, engineCc: 411, year: 2019..2023 }
        says:
          - Not fast, but it will go (anywhere|up anything).
          - Pannier racks and a taller screen.
      - name: FXE electric
        price: 11500
        picture: motorcycle
        facts: { make: Zero, year: 2022..2024 }
        says:
          - Plugs into an ordinary outlet overnight.
          - I get 60..85 miles around town. No clutch, no oil.
      - name: GTS 300
        price: 7900
        picture: scooter
        facts: { make: Vespa, engineCc: 278, year: 2012..2023 }
        says:
          - Matching top case, fits a full-face helmet.
          - Fast enough for the highway and parks anywhere.
      - name: Primavera 150
        price: 5700
        picture: scooter
        facts: { make: Vespa, engineCc: 155, year: 2015..2024 }
        says:
          - Chrome rack and a (tan|brown) seat.
          - A tank lasts me (two|three) weeks.
      - name: PCX150 scooter
        price: 3900
        picture: scooter
        facts: { make: Honda, engineCc: 149, year: 2015..2020 }
        says:
          - Twist and go, close to 100 mpg.
          - A bag of groceries fits under the seat.

pools:
  moto miles:
    - <miles> miles(|, and may go up a little).
    - (Second|Third|Original) owner, <miles> miles.
    - Odometer (reads|shows) <miles>.
    - It's a <year> with <shortMiles> on the clock.
    - <miles> (mostly weekend|mostly commuting|easy) miles.
    - Registered through (March|June|August|October), <miles> miles.
  moto work:
    - New (Michelin|Pirelli|Dunlop|Metzeler) tires 2..9 months ago.
    - Fresh brake (pads|fluid) (front and rear|this season).
    - Fork seals (replaced|done) in (April|July|September).
    - Just back from a full service(|, nothing due for a year).
    - I do my own maintenance and (keep a log|kept every receipt).
    - Tires have about (half|two thirds|80%) of their tread.
    - New (wheel|steering head) bearings last (winter|summer).
    - Always on a (tender|charger) when parked.
    - LED (headlight|signals) and a louder horn fitted.
  moto excellent:
    - Never (dropped|been down), always (garaged|covered).
    - Paint is (spotless|close to showroom).
    - Needs (nothing|nothing but a rider).
    - Garage kept and (babied|washed more than ridden).
    - (Cleanest|Nicest) one you'll find (around here|at this price).
  moto good:
    - Tipped over once in the (driveway|parking lot), small scuff on the (left|right) (mirror|bar end).
    - Runs (great|strong), with the usual stone chips.
    - Starts (every time|right up), hot or cold.
    - Small (tear in the seat|scratch on the tail), otherwise (clean|tidy).
    - A rider, not a (show bike|garage queen).
  moto fair:
    - Went down at low speed on the (left|right), rides straight.
    - Parked outside, so expect (faded paint|some surface rust).
    - (Speedometer|Left signal) works when it feels like it.
    - Not pretty, but it has never left me stranded.
  moto extras:
    - Comes with a (cover|disc lock|rear stand) and (two keys|the shop manual).
    - I'll throw in a (medium|large|small) (jacket|helmet) if it fits.
    - (Phone mount|USB outlet) (wired in|on the bars).
    - A box of (spares|stock parts) goes with it.
    - (Tail bag|Heavy chain lock) included at asking price.
  moto reason:
    - My (knees|wrists|back) and I have had a talk.
    - New job has no commute, so it (just sits|gathers dust).
    - (Three|Four|Five) bikes, room for two.
    - Rode it 3..9 times last year, which isn't fair to it.
    - Moving (up to a tourer|on to dirt bikes|somewhere with real winters).
  moto terms:
    - Test rides with (cash in hand|a license, a helmet and the full amount).
    - (Clean title|Title) in (hand|my name).
    - No joyrides(|, no trades).
    - Bring (a mechanic|a friend who knows bikes) if you like.
    - Might trade for a (dual sport|small truck|sailboat).
    - Can help (load it|you get it home).
