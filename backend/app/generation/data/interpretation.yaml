# Text that joins the per-hexagram content into an interpretation. Each list holds variants.
headings:
  question: Your question
  situation: The situation
  unchanging: No changing lines
  combined_lines: "{lines} together"
  all_lines: Lines 1 to 6 together
  relating: The wider picture
  notice: Beyond this reading
  reflection: To reflect on
  support: Someone to talk to

primary:
  - You cast hexagram {number}, {name}.
  - The setting is hexagram {number}, {name}.

unchanging:
  - Nothing in the cast is in motion, so this one theme is the whole reading.
  - Every line is at rest, which leaves you a single theme to stay with.

relating:
  - The cast changes to hexagram {number}, {name}, which is a backdrop to your question and not a forecast.
  - Behind all this stands hexagram {number}, {name}, best read as context and not as an outcome.

# Replaces `relating` when the text is too long.
plain_relating: The backdrop is hexagram {number}, {name}.

# For a medical question or one that shows distress, in place of text that could read as a prognosis.
gentle_primary:
  - Taken as a picture of feelings, it speaks of {theme}. You may recognise some of that, or none of it.
  - One thing it can bring to mind is {theme}. Only you can say how far that fits.

gentle_relating:
  - It adds a thought about {theme}.
  - It touches on {theme}.

# Joins the meaning of a line to its image.
meanings:
  - The point is that {meaning}
  - It suggests that {meaning}
  - The idea is that {meaning}
  - This is a reminder that {meaning}
  - One reading is that {meaning}
  - It can mean that {meaning}

single_line:
  - The one changing line is the most specific part of the reading. It shows {image}.
  - Within that setting, your changing line picks out one scene. It shows {image}.

# For a single line that restrains where its hexagram encourages.
restraining_line:
  - Your changing line tempers that encouragement, and it is the more specific guide. It shows {image}.
  - For all that momentum, the one changing line strikes a more careful note. It shows {image}.

# For a single line that encourages where its hexagram restrains.
encouraging_line:
  - Within that careful setting, your changing line marks an opening. It shows {image}.
  - The one changing line is more encouraging than its surroundings. It shows {image}.

# Replaces a connector when the text is too long.
plain_line: This shows {image}.

all_lines:
  - When all six lines change, this hexagram adds a seventh text, which shows {image}.
  - With every line changing, the book gathers them into one more picture, of {image}.

# The first sentence of a line's section, by its relation to the changing line below it.
connectors:
  first:
    - The first of your {count} changing lines shows {image}.
    - You have {count} changing lines, and the lowest shows {image}.
  same:
    - In the same spirit, this line shows {image}.
    - The thought continues with a picture of {image}.
    - A similar note sounds here, in the image of {image}.
  opposed:
    - By contrast, this line shows {image}.
    - This line pulls another way, with its picture of {image}.
    - The mood turns here, with the image of {image}.
  warning:
    - As a warning, this line shows {image}.
    - This line adds a caution, with its picture of {image}.
    - A call for care follows, in the image of {image}.
  neutral:
    - Further on, the reading shows {image}.
    - Another side appears in the picture of {image}.
    - Next comes the image of {image}.

# How changing lines of one stance reinforce each other.
agreements:
  advance:
    - These lines agree in encouraging you. Both {first} and {second} put the initiative in your hands.
    - The lines share a forward lean, from {first} to {second}, so one step may make the next easier.
  hold:
    - These lines agree on steadiness. Both {first} and {second} ask for more constancy than novelty.
    - The lines share an unhurried pace, from {first} to {second}, so little here needs forcing.
  withdraw:
    - These lines agree on doing less. Both {first} and {second} free something that has been tied up.
    - The lines share a movement of release, from {first} to {second}, and one may be practice for the other.
  caution:
    - These lines agree on the need for care, through {first} and {second}. A warning describes a risk you can still respond to.
    - These lines are cautions and not verdicts. One calls for {first}, and another for {second}.
  seek_help:
    - These lines agree that other people matter here. Both {first} and {second} widen what you have to draw on.
    - The lines share a turn towards others, from {first} to {second}, so this need not be a solitary effort.

# Names two lines of different stances. A reconciliation follows it.
contrasts:
  - Line {first_position} points to {first}, whereas line {second_position} points to {second}.
  - The reading makes a case for {first} (line {first_position}) and also for {second} (line {second_position}).

# Keyed by two stances in alphabetical order.
reconciliations:
  advance+caution:
    - Read together, they describe an opening with a hazard in it, so how you move matters as much as whether you do.
    - The warning need not cancel the encouragement, since it marks the place where a good impulse could go wrong.
  advance+hold:
    - The difference may be one of timing, with one part of this ready and another still forming.
    - Both can be true if you keep a steady base and move only where there is a real opening.
  advance+seek_help:
    - Each supports the other, since people find it easier to join someone who has made a start.
    - Between them they suggest taking your own step and letting it be an accompanied one.
  advance+withdraw:
    - These need not cancel each other, as some things here may be worth pursuing and others better released.
    - Giving ground in one place may be what frees you to move in another.
  caution+hold:
    - Between them they ask you to tell a pause that restores you from one that lets a problem grow.
    - Together they favour a calm pace with your eyes open, so that steadiness does not turn into drift.
  caution+seek_help:
    - A risk that is hard to see from inside may be plain to somebody standing next to you.
    - One shows where the ground is weak, and the other suggests that you need not cross it alone.
  caution+withdraw:
    - One shows where the cost is mounting, and the other shows a way to stop paying it.
    - Together they suggest that stepping back in good time can be a skill and no defeat.
  hold+seek_help:
    - Together they suggest keeping your own footing while you let other people come closer.
    - A slow stretch is easier in company, and it leaves time to find the right company.
  hold+withdraw:
    - Between them lies a sorting task, to tell what is worth keeping up from what has had its time.
    - Setting one thing down may be what lets you stay steady with another.
  seek_help+withdraw:
    - Moving away from one thing and towards other people can be two halves of the same step.
    - Letting go tends to be easier when somebody else knows that you are doing it.

# A practical step for the prevailing stance of the changing lines, by topic.
applications:
  advance:
    relationship:
      - You might say one true thing that you have been saving, and leave the other person free in how they answer.
      - Consider one small, clear gesture that you would be glad to have made, whatever the response.
    work:
      - You might pick the piece of work that is closest to ready and put it in front of someone this week.
      - Consider which request or proposal you could make now, while there is some momentum to carry it.
    decision:
      - Try a small, reversible step towards the option that draws you, and treat your reaction as evidence.
      - You might write down the first move each option would need, and notice which one you want to make.
    feeling:
      - You might give the feeling something to do, since a mood often shifts after an action and seldom before.
      - Notice when you have felt most like yourself lately, and make a little more room for that.
    other:
      - You might choose a first step small enough to take today, and see what it shows you.
      - Consider where things already give a little when you push, and begin there.
  hold:
    relationship:
      - You might give the matter a little time while keeping up the friendships and habits that are your own.
      - Try watching what happens between you for a while, including how you feel after each meeting.
    work:
      - You might keep your usual standard for a set period, and review things only when it ends.
      - Consider which part of your work is sound as it is, and protect it from needless changes.
    decision:
      - Try finding out how long you really have to choose, and allow yourself to use that time.
      - You might list what you would want to keep under any option, and judge each one by that.
    feeling:
      - You might let the feeling come and go for a few days, noting when it is lighter.
      - Try keeping one simple daily habit as a fixed point while your mood moves around it.
    other:
      - You might leave the matter as it stands for a little, and note what changes without your help.
      - Consider what is already working here, and give that your regular attention.
  withdraw:
    relationship:
      - You might stop one effort that only you have been making, and see how the space feels.
      - Consider how much distance would let you hear your own thoughts about this connection.
    work:
      - You might look for one task or contest that you could hand back without real loss.
      - Consider what you keep doing at work only because of the effort you have already put in.
    decision:
      - Try naming what you could stop struggling over, and see how the choice looks without it.
      - You might imagine giving up each option in turn, and notice where you feel relief.
    feeling:
      - You might take a day away from whatever keeps stirring this feeling, and see what remains.
      - Consider which demand on yourself you could lift for now, as you would for a friend.
    other:
      - You might take one thing off the list, and see whether you miss it.
      - Consider what a smaller, lighter version of this would look like.
  caution:
    relationship:
      - You might notice which habits in this part of your life leave you feeling worse, and ease off one of them.
      - If something between you keeps making you uneasy, treat the unease as information worth a closer look.
    work:
      - You might check which of your working assumptions has never been confirmed, and confirm it.
      - Consider where a small slip would cost you most at work, and allow some margin there.
    decision:
      - Try imagining that the choice has gone badly, and ask what the likeliest reason would be.
      - You might sort the parts of this choice that can be undone from those that cannot, and slow down for the second kind.
    feeling:
      - You might let the strongest wave of feeling pass before you act on what it says.
      - Notice what tends to come just before the feeling, since that is often where you have most choice.
    other:
      - You might take a second look at the detail you have been hoping does not matter.
      - Consider what sign would tell you to stop, and settle on it in advance.
  seek_help:
    relationship:
      - You might talk this over with someone who cares about you and has no stake in the result.
      - Consider asking plainly for one thing that you have been hoping would be guessed.
    work:
      - You might ask someone who has done this before for twenty minutes of their time.
      - Consider who else would gain if this went well, and let them know what you need.
    decision:
      - Try explaining the choice aloud to someone you trust, and listen to which side you argue for.
      - You might find a person who has faced a similar choice, and ask what surprised them.
    feeling:
      - You might tell one person how this has been, without tidying it up first.
      - Consider whose company leaves you calmer, and arrange to have some of it soon.
    other:
      - You might work out which part of this would be easy for somebody else, and ask them.
      - Consider who has already offered a hand, and whether you could say yes.
