# Each job becomes one yearly reminder in every region, due `offsetDays` after the start, middle or
# end of that region's season in seasons.yaml. The comment above a job names the article that
# holds its sources. Changing an id replaces the reminder, which clears residents' done ticks.

# articles/get-your-home-ready.md
- id: trim-trees
  title: Trim branches near the house
  body: Cut back anything that hangs over the roof. If it needs a professional, book one now.
  anchor: start
  offsetDays: -84

# articles/get-your-home-ready.md
- id: seal-gaps
  title: Seal the gaps
  body: Embers get in through small openings. Walk around the house and seal gaps in the roof, walls and underfloor.
  anchor: start
  offsetDays: -70

# articles/why-write-a-plan.md
- id: review-plan
  title: Go over your plan together
  body: 'Ten minutes at the dinner table: when you’ll leave, where you’ll go and who’ll drive.'
  anchor: start
  offsetDays: -56

# articles/get-your-home-ready.md
- id: clear-driveway
  title: Make room for a fire truck
  body: Clear the driveway to 4 metres wide and 4 metres high, and check your house number can be seen.
  anchor: start
  offsetDays: -49

# articles/where-to-go.md
- id: confirm-destination
  title: Ring your place to go
  body: Check that you’re still welcome on a bad day, and that your pets are too.
  anchor: start
  offsetDays: -42

# articles/get-your-home-ready.md
- id: move-firewood
  title: Move things that burn
  body: Shift firewood and mulch away from the house. Turn gas bottle valves to face away from it.
  anchor: start
  offsetDays: -35

# articles/get-your-home-ready.md
- id: clear-gutters
  title: Clear the gutters
  body: Dry leaves catch embers. If ladders aren’t for you, ask someone to help.
  anchor: start
  offsetDays: -28

# articles/what-to-wear.md
- id: try-on-clothes
  title: Set aside protective clothes
  body: Long cotton clothes, leather boots and a P2 mask for each person. Check they still fit.
  anchor: start
  offsetDays: -21

# articles/get-your-home-ready.md
- id: mow-grass
  title: Mow and rake
  body: Cut the grass and clear the leaves for 20 metres around the house.
  anchor: start
  offsetDays: -14

# articles/emergency-kit.md
- id: check-kit
  title: Check your emergency kit
  body: Test the torch and radio, and swap old batteries, food and water.
  anchor: start
  offsetDays: -7

# articles/fire-danger-ratings.md
- id: find-rating
  title: Start checking the rating
  body: Fire season usually starts about now. Look up tomorrow’s fire danger rating, and do it every evening.
  anchor: start
  offsetDays: 0

# articles/before-you-drive-away.md
- id: practise-leaving
  title: Practise leaving
  body: Open your plan and do a practice run, from packing the car to closing the gate.
  anchor: start
  offsetDays: 14

# articles/staying-informed.md
- id: tune-radio
  title: Tune in to ABC local radio
  body: Find your station on the battery radio, and write its frequency on the back.
  anchor: start
  offsetDays: 28

# articles/where-to-go.md
- id: drive-second-route
  title: Drive your second route
  body: Try it on a mild day, and mark it on a paper map with the fuel stops.
  anchor: middle
  offsetDays: -28

# articles/travelling.md
- id: stock-car
  title: Put blankets in the car
  body: Keep woollen blankets and drinking water in the car, especially if you’re going away.
  anchor: middle
  offsetDays: -14

# articles/get-your-home-ready.md
- id: recheck-gutters
  title: Check the gutters again
  body: Leaves keep falling all season. Clear them on a mild morning.
  anchor: middle
  offsetDays: 7

# articles/emergency-kit.md
- id: check-medicines
  title: Check medicines and scripts
  body: Make sure you have enough for four days away, and that prescriptions are in date.
  anchor: middle
  offsetDays: 21

# articles/people-who-need-help.md
- id: confirm-transport
  title: Check who needs a lift
  body: Does anyone at home or next door have no car? Agree who’ll collect them on a bad day.
  anchor: middle
  offsetDays: 42

# articles/why-write-a-plan.md
- id: update-plan
  title: Note what you’d change
  body: Update your plan while the season is fresh in your mind. Fires can still happen in any month.
  anchor: end
  offsetDays: 14

# articles/pets-and-livestock.md
- id: update-pet-records
  title: Update your pets’ records
  body: If you have pets, check their ID, registration and vaccinations.
  anchor: end
  offsetDays: 42
