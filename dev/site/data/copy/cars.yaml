# Cars and trucks. Prices are as new.

categories:
  cars:
    facts:
      color: (white|black|silver|gray|blue|red|green)
      condition: (excellent|good|good|fair)
      milesAYear: 5500..13000
      transmission: automatic
      fuel: gas
      titleStatus: (clean|clean|clean|clean|clean|clean|clean|rebuilt|salvage)
      oneOwner: (yes|no|no)
    titles:
      - <year> <make> <name>
      - <year> <make> <name>, <shortMiles> miles
      - <year> <make> <name>, <titleStatus> title
      - <make> <name> <year>
      - <color> <year> <make> <name>
      - <year> <make> <name> (OBO|by owner|- runs great|- priced to sell)
      - <year> <name>, <transmission>, <shortMiles>
      - <make> <name>, <condition> condition
    outlines:
      - item, car miles, car work, car <condition> / title <titleStatus>, (car reason|), car terms
      - owner <oneOwner>, item, car miles / car work, car work, car <condition> / title <titleStatus>, terms
      - car work, item, car kit, car miles / car <condition>, car reason / car terms, meet
      - car <condition>, car miles, item, car kit, owner <oneOwner>, car terms
      - item, item, car kit / car miles, car work, title <titleStatus> / car reason, terms
    items:
      - name: Camry (LE|SE|XLE)
        price: 27000
        picture: car
        facts: { make: Toyota, model: Camry, year: 2005..2022 }
        says:
          - Boring in the best way.
          - Has never (needed a tow|failed to start).
      - name: Corolla( LE| S|)
        price: 22000
        picture: car
        facts: { make: Toyota, model: Corolla, year: 2006..2023 }
        says:
          - Averages 31..36 mpg on my commute.
          - Got (two kids|my daughter|me) through college.
      - name: Prius
        price: 28000
        picture: car
        facts: { make: Toyota, model: Prius, year: 2008..2022, fuel: hybrid }
        says:
          - Hybrid battery (tested healthy|replaced) last year.
          - Still gets 44..52 mpg.
      - name: Tacoma (TRD 4x4|SR5|Double Cab)
        price: 44000
        picture: pickup
        facts: { make: Toyota, model: Tacoma, year: 2005..2022 }
        says:
          - Frame is solid, crawl under and look.
          - (Camper shell|Bed liner) and tow hitch.
      - name: Sienna (LE|XLE)
        price: 37000
        picture: van
        facts:
          make: Toyota
          model: Sienna
          year: 2007..2020
          color: (white|silver)
        says:
          - Both sliding doors work.
          - Seats (seven|eight), crumbs professionally removed.
      - name: Civic (LX|EX|Si)
        price: 24000
        picture: car
        facts:
          make: Honda
          model: Civic
          year: 2006..2022
          transmission: manual
        says:
          - Stick shift, with a (newer|strong) clutch.
          - Never (modified|lowered), adult driven.
      - name: CR-V (EX|EX-L|AWD)
        price: 31000
        picture: suv
        facts: { make: Honda, model: CR-V, year: 2007..2022 }
        says:
          - Room for the dog and the groceries.
          - Roof rails and all-weather mats.
      - name: F-150 (XL|XLT|Lariat 4WD)
        price: 45000
        picture: pickup
        facts: { make: Ford, model: F-150, year: 2004..2022 }
        says:
          - Tow package with brake controller.
          - Pulled a small (boat|trailer) a few times a year.
      - name: Mustang GT
        price: 39000
        picture: car
        facts: { make: Ford, model: Mustang, year: 2006..2021 }
        says:
          - V8, and it sounds like one.
          - Weekend car, never on a track.
      - name: Transit cargo van
        price: 41000
        picture: van
        facts: { make: Ford, model: Transit, year: 2015..2022, color: white }
        says:
          - Shelving and bulkhead stay with it.
          - Would make a (great|fine) camper build.
      - name: Outback( Limited| Premium|)
        price: 32000
        picture: suv
        facts: { make: Subaru, model: Outback, year: 2008..2022 }
        says:
          - All-wheel drive, (superb|unstoppable) in snow.
          - Crossbars and cargo cover included.
      - name: Silverado 1500
        price: 43000
        picture: pickup
        facts: { make: Chevrolet, model: Silverado, year: 2004..2021 }
        says:
          - (Crew|Extended) cab with the 5.3 V8.
          - Locking toolbox in the bed.
      - name: Bolt EV
        price: 27000
        picture: car
        facts:
          make: Chevrolet
          model: Bolt
          year: 2017..2023
          fuel: electric
        says:
          - New battery pack under the recall.
          - Shows 230..260 miles on a full charge.
      - name: Model 3( Long Range|)
        price: 40000
        picture: car
        facts: { make: Tesla, model: Model 3, year: 2018..2023, fuel: electric }
        says:
          - Charged at home to 80% nearly always.
          - Mobile connector and both key cards.
      - name: MX-5 Miata
        price: 30000
        picture: car
        facts:
          make: Mazda
          model: MX-5
          year: 2006..2021
          transmission: manual
        says:
          - Top is (two|three) years old and doesn't leak.
          - Six-speed. You will take the long way home.
      - name: Wrangler (Sport|Sahara|Rubicon)
        price: 41000
        picture: suv
        facts: { make: Jeep, model: Wrangler, year: 2005..2021 }
        says:
          - Hard top and soft top both included.
          - Small lift on (33|35)-inch tires.
      - name: Jetta TDI
        price: 25000
        picture: car
        facts:
          make: Volkswagen
          model: Jetta
          year: 2010..2015
          fuel: diesel
        says:
          - Over 500 miles to a tank.
          - Timing belt done on schedule.
      - name: 328i( wagon| sedan|)
        price: 40000
        picture: car
        facts: { make: BMW, model: 328i, year: 2008..2016 }
        says:
          - Sport package, heated seats.
          - Water pump and valve cover gasket already done.
      - name: RX 350
        price: 49000
        picture: suv
        facts: { make: Lexus, model: RX 350, year: 2008..2021 }
        says:
          - Quiet as a library on the highway.
          - Leather, moonroof and power liftgate.
      - name: Altima( S| SV|)
        price: 23000
        picture: car
        facts: { make: Nissan, model: Altima, year: 2009..2021 }
        says:
          - Comfortable commuter, never used for rideshare.
          - Transmission fluid changed every 30k.
      - name: Elantra
        price: 20000
        picture: car
        facts: { make: Hyundai, model: Elantra, year: 2012..2022 }
        says:
          - Cheap to run and cheap to insure.
          - Would suit a (student|new driver).
      - name: Soul
        price: 19500
        picture: suv
        facts: { make: Kia, model: Soul, year: 2013..2022 }
        says:
          - Much bigger inside than it looks.
          - All recalls taken care of.
      - name: XC70 wagon
        price: 41000
        picture: suv
        facts: { make: Volvo, model: XC70, year: 2006..2016 }
        says:
          - The best seats ever put in a car.
          - Looked after by an independent Volvo shop.
      - name: E350
        price: 53000
        picture: car
        facts: { make: Mercedes-Benz, model: E350, year: 2008..2016 }
        says:
          - My (father's|aunt's) car, driven gently.
          - Every button and motor works.
      - name: A4 quattro
        price: 41000
        picture: car
        facts: { make: Audi, model: A4, year: 2010..2021 }
        says:
          - Premium Plus with the better stereo.
          - Uses no oil between changes.
      - name: 1500 Big Horn
        price: 44000
        picture: pickup
        facts: { make: Ram, model: 1500, year: 2012..2022 }
        says:
          - Hemi V8, spray-in liner and running boards.
          - Personal truck, never a work truck.

pools:
  car miles:
    - <miles> miles, (mostly highway|still driven daily|a mix of town and highway).
    - (Currently at|Just turned) <miles> miles.
    - <year> model, <shortMiles> miles.
    - Mileage is <miles>.
    - <color> with (black|gray|tan) interior, <miles> miles.
  car work:
    - (Four new|New) tires in (March|May|August|October).
    - (Front|Rear) brakes done 2..9 months ago.
    - New (struts|shocks) and an alignment last (spring|year).
    - Passed inspection (last week|this month).
    - Serviced on time, with a (folder|binder) of receipts.
    - New (windshield|12-volt battery|wipers and cabin filter) this year.
    - Just (detailed|shampooed) inside and out.
    - Spent $(600|850|1200) on (the suspension|maintenance) last year.
  car kit:
    - (Ice cold|Cold) A/C(| and a strong heater).
    - Backup camera and Bluetooth.
    - (Two|Three) keys and the manuals.
    - Never smoked in(|, no pets).
    - Comes with (snow chains|a dash cam|a spare set of wheels).
    - Tinted (rear |)windows, (legal|done by a shop).
  car excellent:
    - Garaged (since new|every night) and it shows.
    - No (leaks|rattles), no warning lights.
    - Interior (looks|is) close to new.
    - I would drive it across the country (tomorrow|tonight).
  car good:
    - A few (door dings|parking scratches), mechanically sound.
    - Small dent in the (rear bumper|passenger door|front fender).
    - Drives (straight|smoothly) and everything works.
    - Some wear on the driver's seat, otherwise (tidy|clean).
  car fair:
    - Clear coat is peeling on the (roof|hood).
    - (Passenger|Driver's) window (sticks|is slow) and the radio (cuts out|hums).
    - Ugly but (dependable|faithful).
    - Will need (a wheel bearing|bushings) before long, priced with that in mind.
  owner yes:
    - (Original|One) owner.
    - Bought it new in <year>.
    - In our family since it left the lot.
    - One owner, still have the window sticker.
  owner no:
    - I'm the (second|third) owner.
    - Bought from a (neighbor|coworker|retired teacher) who kept it nicely.
    - Two owners, both (fussy|careful).
  title clean:
    - Clean title (in hand|in my name).
    - Title is clean, (no accidents|no liens).
    - Clean title, registered until (April|July|November).
  title rebuilt:
    - Rebuilt title after a (rear-end bump|fender repair), photos available.
    - Title is rebuilt and I've had no trouble insuring it.
  title salvage:
    - Salvage title from (hail damage|a theft recovery).
    - Please note the salvage title.
  car reason:
    - (Got|Was given) a company car.
    - We're going down to one (car|vehicle).
    - Need something (bigger|smaller) now.
    - Tired of (moving it for street cleaning|paying for parking).
  car terms:
    - (Welcome|Happy for you) to have your mechanic check it.
    - Can meet at (your bank|my credit union) to do the paperwork.
    - No dealers, and I don't need help selling it.
    - Bring your license for a test drive.
    - History report (on request|printed and in the glovebox).
