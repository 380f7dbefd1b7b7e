number: 2
name: The Receptive
stance: hold
picture: Earth lies upon earth, a wide plain that takes in seed and rain and slowly turns them into a harvest.
gentle_theme: how much a person can quietly hold, and the need to be held too
situation:
  - It describes a time when the direction comes from circumstances, and your skill lies in noticing it and giving it substance.
  - This is a situation that shows its needs gradually, so a plan made too early can lead you away from it.
topics:
  relationship:
    - Between people, this can mean listening for long enough to hear something you had not expected. Receiving goes both ways, so notice whether there is also room for you to be looked after.
    - In a relationship, it points to the plain acts of care that make closeness possible. They are yours to give freely, and good ground does not have to accept every seed.
  work:
    - At work, this often means turning an idea into something that runs, whoever thought of it. It matters a good deal whose lead you lend that ability to.
    - In working life, it favours finding out what is needed before offering what you have. The useful opening may be a gap that everyone else steps around.
  decision:
    - In a decision, it suggests gathering more than arguing. Live with each option for a day, and notice which one your circumstances already seem to be making room for.
    - When you are choosing, it asks what each path would give you to carry, and whether you have the ground and the company to carry it well.
  feeling:
    - Inwardly, this can mean letting a feeling be there before you explain or improve it. Given some room, it often turns out to have something simple to say.
    - As a state of mind, it can resemble a fallow field. A spell without drive may be a way of taking things in, and it need not be a fault.
  other:
    - In daily life, this can mean working with what has been handed to you, such as the season, the space and the people nearby, before looking for anything more.
    - In practice, it often concerns something that grows through upkeep. Regular, unremarkable attention may do more for it than a fresh idea would.
counsel:
  - The book’s model here is the mare, who is strong and far-travelling because she stays alert to everything around her.
  - The old advice is to let a guide appear before you pick a road, and to know when you need friends beside you.
unchanging: With no single move picked out, making space may itself be the task, even if it looks like doing little.
relating:
  - Underneath, this may be about how much you are able to hold, and what you are willing to give a home to.
  - In the background there may be a wish to stop steering for a while and be part of something that carries you too.
reflection:
  - What might you notice if you had no plan to defend?
  - Of all that you are carrying, what do you want to see grow?
followups:
  insight: What is supporting me that I tend to overlook?
  action: How can I make room for what is already growing?
lines:
  - stance: caution
    image: frost crunching underfoot, the first hint of hard ice
    gentle_image: someone noticing frost on the path
    theme: taking an early sign seriously
    meaning:
      - You may already have noticed something and filed it away as too slight to mention.
      - The direction in which things are drifting can tell you more than their present size.
    advice: Put a name to the small sign, and make one modest provision for it.
    followup: How can I respond to the early signs I have noticed?
  - stance: advance
    image: land that is straight, square and vast, and needs no practice
    theme: responding simply and as you are
    meaning:
      - What is being asked of you may be something you already do without thinking.
      - Feeling unrehearsed is different from being unready, and here your ordinary manner is an asset.
    advice: Start from your first honest response, and add as little to it as you can.
    followup: What would I do here if I kept it simple?
  - stance: hold
    image: someone who keeps their brilliance within and sees the king’s business through
    theme: finishing the task without seeking credit
    meaning:
      - Going unrecognised for a time can leave you free to get the thing itself right.
      - Your gifts do not shrink because this occasion has no call to display them.
    advice: Keep your own record of what you contributed, and put your attention on completing it.
    followup: What can I finish well, whether or not anyone notices?
  - stance: withdraw
    image: a bag drawn shut, earning neither blame nor acclaim
    theme: keeping your thoughts to yourself for now
    meaning:
      - In an uncertain atmosphere, an uneventful result may be the best one on offer.
      - Closing up has a price in warmth, which can be worth paying for a short while.
    advice: Save what is tender or unfinished for someone who has earned your confidence.
    followup: How can I tell what to share and what to keep private?
  - stance: advance
    image: a yellow skirt, a fine garment in the plain colour of earth
    theme: leading in an unassuming way
    meaning:
      - You may have more influence than you feel, precisely because you do not press it.
      - People tend to trust quality that they discover for themselves, without having it pointed out.
    advice: Accept the central place if it is offered, and stay as approachable as before.
    followup: How can I use my influence in a quiet way?
  - stance: caution
    image: dragons battling in the wilds until both of them bleed
    gentle_image: two dragons meeting in open country
    theme: voicing a need before it becomes war
    meaning:
      - A sudden wish to dominate can be the bill for a long time of going along.
      - Once a matter becomes a test of who counts for more, its first cause gets lost.
    advice: Separate today’s request from the stored resentment, and make only the request.
    followup: How can I ask for what I need before resentment builds?
all_lines:
  stance: hold
  image: a steadiness that is kept up for the long term
  theme: staying true over a long stretch
  meaning:
    - Long practice at responding can ripen into a firm direction of your own.
    - What began as support for something else may have quietly become your own strength.
  advice: Choose what you want to be faithful to, and let that guide the smaller choices.
  followup: How can I build a commitment that I am glad to keep?
